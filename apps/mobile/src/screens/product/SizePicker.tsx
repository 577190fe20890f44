import type { ProductVariant } from '@kids-store/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Heading, Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';

interface Props {
  variants: ProductVariant[];
  chosen: ProductVariant;
  onChoose: (variantId: string) => void;
}

/** A sold-out size is struck through, and can still be chosen to see its price. */
export function SizePicker({ variants, chosen, onChoose }: Props) {
  const { t } = useTranslation();
  const title = t(variants.some(({ size }) => size) ? 'catalogue.size' : 'catalogue.variant');
  return (
    <View className="gap-2">
      <Heading size="body">{title}</Heading>
      <View role="radiogroup" aria-label={title} className="flex-row flex-wrap gap-2">
        {variants.map(({ id, size, sku, maxQty }) => {
          const on = id === chosen.id;
          const name = size ?? sku;
          const rest = maxQty > 0 ? 'border-edge' : 'border-dashed border-edge bg-page';
          return (
            <Touchable
              key={id}
              role="radio"
              aria-checked={on}
              aria-label={maxQty > 0 ? name : `${name}, ${t('catalogue.soldOut')}`}
              onPress={() => onChoose(id)}
              className={`max-w-full items-center justify-center rounded-field border px-4 py-2 ${on ? 'border-brand bg-brand' : rest}`}>
              <Text
                weight="semibold"
                tone={on ? 'white' : maxQty > 0 ? 'ink' : 'muted'}
                className={maxQty > 0 ? '' : 'line-through'}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
