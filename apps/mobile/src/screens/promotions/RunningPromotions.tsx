import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Loaded } from '~/components/Loaded';
import { BannerLink } from '~/components/PromotionBanner';
import { RowsSkeleton } from '~/components/Skeleton';
import { usePromotions } from '~/hooks/usePromotions';

export function RunningPromotions({ heading, none }: { heading?: ReactNode; none?: ReactNode }) {
  return (
    <Loaded query={usePromotions()} skeleton={<RowsSkeleton count={3} row="aspect-[2]" />}>
      {({ items }) =>
        items.length === 0 ? (
          none
        ) : (
          <View className="gap-3">
            {heading}
            {items.map((promotion) => (
              <BannerLink key={promotion.id} promotion={promotion} />
            ))}
          </View>
        )
      }
    </Loaded>
  );
}
