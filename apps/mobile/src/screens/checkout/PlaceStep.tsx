import type { StoreKind } from '@kids-store/core';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useTranslation } from 'react-i18next';
import { Icon } from '~/components/Icon';
import { Card } from '~/components/ordering/Card';
import { PlaceLines } from '~/components/ordering/Destination';
import { Bone, Skeleton } from '~/components/Skeleton';
import { Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';
import { push } from '~/navigation/navigator';
import { Chosen } from './Chosen';
import type { CheckoutForm } from './useCheckoutForm';

export function PlaceStep({ form, kind }: { form: CheckoutForm; kind: StoreKind }) {
  const { t } = useTranslation();
  const { place } = form;
  const wrong = form.wrong.includes('storeId');
  const pick = () => push('PlacePicker', { kind, chosen: place?.id });
  if (form.placeLoading) {
    return (
      <Skeleton>
        <Bone className="h-24" />
      </Skeleton>
    );
  }
  return (
    <>
      {place ? (
        <Card>
          <Chosen label={t(`places.change.${kind}`)} onChange={pick}>
            <PlaceLines place={place} />
          </Chosen>
        </Card>
      ) : (
        <Touchable
          onPress={pick}
          className={`flex-row items-center justify-center gap-2.5 rounded-sheet border border-dashed px-4 py-7 ${wrong ? 'border-accent' : 'border-edge'}`}>
          <Icon icon={MapPinPlus} colour="accent" size={24} />
          <Text weight="semibold" tone="accent" className="shrink">
            {t(`places.choose.${kind}`)}
          </Text>
        </Touchable>
      )}
      {wrong && (
        <Text role="alert" size="small" tone="accent">
          {t('checkout.needPlace')}
        </Text>
      )}
    </>
  );
}
