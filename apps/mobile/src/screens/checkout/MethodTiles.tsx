import { deliveryFee, toRoubles, type DeliveryOptions } from '@kids-store/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { METHOD_ICONS } from '~/components/ordering/Destination';
import { Text } from '~/components/Text';
import { useFormat } from '~/localization/format';
import { editDraft } from '~/store/checkout';
import { Tile } from './Tile';
import type { CheckoutForm } from './useCheckoutForm';

/** A method that is short of something can still be chosen, to see what and to fix it. */
export function MethodTiles({ form, options }: { form: CheckoutForm; options: DeliveryOptions }) {
  const { t } = useTranslation();
  const { money, day } = useFormat();
  return (
    <View role="radiogroup" aria-label={t('checkout.method')} className="flex-row gap-2">
      {options.methods.map(({ method, expectedOn, unavailable }) => {
        const fee = toRoubles(deliveryFee(method, form.totals.goods));
        const on = method === form.draft.method;
        return (
          <Tile
            key={method}
            icon={METHOD_ICONS[method]}
            label={t(`checkout.methods.${method}`)}
            on={on}
            dim={unavailable !== null}
            disabled={unavailable === 'noPlaces'}
            onPress={() => editDraft({ method })}>
            <View className="grow items-center justify-end">
              {!unavailable && (
                <Text size="caption" weight="bold" tone={fee > 0 ? 'ink' : 'good'}>
                  {fee > 0 ? money(fee) : t('common.free')}
                </Text>
              )}
              <Text size="caption" tone={on ? 'ink' : 'muted'} className="text-center">
                {unavailable
                  ? t(`checkout.unavailable.${unavailable}`)
                  : day(expectedOn, { weekday: 'short', month: 'short' })}
              </Text>
            </View>
          </Tile>
        );
      })}
    </View>
  );
}
