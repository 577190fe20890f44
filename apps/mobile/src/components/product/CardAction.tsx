import type { ProductCard } from '@kids-store/core';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RoundButton } from '~/components/RoundButton';
import { Stepper } from '~/components/Stepper';
import { Text } from '~/components/Text';
import { setCardQty, useCardMaxQty } from '~/hooks/useCardQty';
import { knock } from '~/services/haptics';
import { useCartQty } from '~/store/cart';

function CardStepper({ card, qty }: { card: ProductCard; qty: number }) {
  const max = useCardMaxQty(card);
  return <Stepper small min={0} qty={qty} max={max} onChange={(to) => setCardQty(card, to)} />;
}

/** A card's last row. Each of its states is equally tall, so a tap never moves the grid. */
export function CardAction({ card, onOpen }: { card: ProductCard; onOpen: () => void }) {
  const { t } = useTranslation();
  const qty = useCartQty(card.variantId);
  if (qty > 0) return <CardStepper card={card} qty={qty} />;

  const add = () => {
    knock();
    void setCardQty(card, 1);
  };
  return (
    <View className="min-h-11 flex-row items-center pl-1.5">
      <Text
        size="caption"
        tone={card.inStock ? 'muted' : 'ink'}
        weight={card.inStock ? 'regular' : 'bold'}
        numberOfLines={1}
        className="flex-1">
        {card.inStock ? card.brand : t('catalogue.soldOut')}
      </Text>
      {card.inStock && (
        <RoundButton
          small
          kind="main"
          icon={Plus}
          label={t(card.variantId ? 'catalogue.quickAdd' : 'catalogue.chooseSize')}
          onPress={card.variantId ? add : onOpen}
        />
      )}
    </View>
  );
}
