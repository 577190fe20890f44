import type { ProductCard } from '@kids-store/core';
import { memo } from 'react';
import { View } from 'react-native';
import { Picture } from '~/components/Picture';
import { Price } from '~/components/Price';
import { Bone } from '~/components/Skeleton';
import { Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';
import { push } from '~/navigation/navigator';
import { useOpenedCard } from '~/store/openedCard';
import { useAppWidth } from '~/theme/sizes';
import { CardAction } from './CardAction';
import { DiscountPill } from './DiscountPill';
import { Heart } from './Heart';

/** Two to a row, between margins of 16 with a gap of 12. */
export const useTileWidth = () => Math.floor((useAppWidth() - 44) / 2);

interface Props {
  card: ProductCard;
  width: number;
  /** The sizes that the list is filtered by. */
  sizes?: string[];
}

/** A product's card. Its heart and its stepper keep their own state, so a tap redraws only them. */
export const ProductTile = memo(function ProductTile({ card, width, sizes }: Props) {
  const open = () => {
    useOpenedCard.setState({ card, sizes });
    push('Product', { id: card.id });
  };
  return (
    <View
      role="group"
      aria-label={card.title}
      style={{ width }}
      className="grow overflow-hidden rounded-card border border-line bg-surface">
      <Touchable role="link" onPress={open} className="grow">
        <View>
          <Picture
            imageKey={card.imageKey}
            width={width - 2}
            contentFit="contain"
            className={card.inStock ? 'bg-page' : 'bg-page opacity-50'}
          />
          <View className="absolute bottom-2 left-2">
            <DiscountPill price={card.price} oldPrice={card.oldPrice} />
          </View>
        </View>
        <View className="gap-0.5 px-2.5 pt-2">
          <Price price={card.price} oldPrice={card.oldPrice} from={card.priceFrom} />
          <Text size="small" numberOfLines={2}>
            {card.title}
          </Text>
        </View>
      </Touchable>
      <View className="absolute right-0 top-0">
        <Heart small productId={card.id} />
      </View>
      <View className="px-1 pb-1">
        <CardAction card={card} onOpen={open} />
      </View>
    </View>
  );
});

export const TileBone = ({ width }: { width: number }) => (
  <View className="gap-2 pb-8" style={{ width }}>
    <Bone style={{ height: width }} />
    <Bone className="h-5 w-1/2" />
    <Bone className="h-4" />
    <Bone className="h-4 w-3/4" />
  </View>
);
