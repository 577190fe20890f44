import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import type { Mark } from './types';

const FILLS = { brand: 'bg-brand', good: 'bg-good', caution: 'bg-caution', edge: 'bg-edge' };
const RINGS = {
  brand: 'border-brand',
  good: 'border-good',
  caution: 'border-caution',
  edge: 'border-edge',
};

type Face = Pick<Mark, 'tone' | 'count' | 'selected'>;

export function useMarkName() {
  const { t } = useTranslation();
  return ({ label, count }: Pick<Mark, 'label' | 'count'>) =>
    [label, count > 1 && t('places.cluster', { count })].filter(Boolean).join(': ');
}

/** The disc of a pin or a cluster, the same on either surface. */
export function MarkFace({ tone, count, selected }: Face) {
  if (count > 1) {
    return (
      <View
        className={`min-h-9 min-w-9 items-center justify-center rounded-full border-[3px] bg-surface px-1 ${RINGS[tone]}`}>
        <Text size="caption" weight="bold" maxFontSizeMultiplier={1.2}>
          {count}
        </Text>
      </View>
    );
  }
  return (
    <View
      className={`items-center justify-center rounded-full border-2 border-surface ${selected ? 'size-10 bg-ink' : `size-8 ${FILLS[tone]}`}`}>
      <Icon icon={selected ? Check : MapPin} colour="surface" size={selected ? 20 : 16} />
    </View>
  );
}
