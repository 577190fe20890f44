import type { AppliedPromotion } from '@kids-store/core';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';
import { useDeadline } from '~/hooks/useDeadline';
import { push } from '~/navigation/navigator';

export function PromotionLink({ promotion }: { promotion: AppliedPromotion }) {
  const deadline = useDeadline();
  return (
    <Touchable
      role="link"
      onPress={() => push('Promotion', { id: promotion.id })}
      className="flex-row items-center gap-2.5 rounded-card bg-blush px-3 py-2">
      <Icon icon={BadgePercent} colour="accent" size={24} />
      <View className="flex-1">
        <Text size="small" tone="accent" weight="bold">
          {promotion.title}
        </Text>
        <Text size="caption">{deadline(promotion.endsAt)}</Text>
      </View>
      <Icon icon={ChevronRight} colour="accent" />
    </Touchable>
  );
}
