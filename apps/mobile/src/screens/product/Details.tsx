import { stockLevelOf, type Product, type ProductVariant } from '@kids-store/core';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LinkRow } from '~/components/LinkRow';
import { Pill } from '~/components/Pill';
import { Text } from '~/components/Text';
import { push } from '~/navigation/navigator';
import { PromotionLink } from './PromotionLink';
import { SizePicker } from './SizePicker';

const LEVEL_PILLS = { inStock: 'good', fewLeft: 'caution', none: 'grey' } as const;

interface Props {
  product: Product;
  variant?: ProductVariant;
  onChoose: (variantId: string) => void;
}

/** What depends on the chosen size. */
export function Details({ product, variant, onChoose }: Props) {
  const { t } = useTranslation();
  if (!variant) return <Text tone="muted">{t('catalogue.withdrawn')}</Text>;
  const { bonusPoints, maxQty, promotion } = variant;
  const level = stockLevelOf(maxQty);
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {bonusPoints > 0 && (
          <Pill
            kind="yellow"
            icon={Sparkles}
            label={`+${t('common.points', { count: bonusPoints })}`}
          />
        )}
        <Pill kind={LEVEL_PILLS[level]} label={t(`catalogue.levels.${level}`, { qty: maxQty })} />
      </View>
      {product.variants.length > 1 && (
        <SizePicker variants={product.variants} chosen={variant} onChoose={onChoose} />
      )}
      {promotion && <PromotionLink promotion={promotion} />}
      <View className="rounded-card border border-line px-3">
        <LinkRow
          icon={Store}
          label={t('catalogue.availability')}
          onPress={() => push('StoreStock', { productId: product.id, variantId: variant.id })}
        />
      </View>
    </>
  );
}
