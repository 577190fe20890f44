import type { Product, ProductVariant } from '@kids-store/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Heading, Text } from '~/components/Text';
import { useCategoryTree } from '~/hooks/useCategories';
import { ageText } from './ageText';

export function About({ product, variant }: { product: Product; variant?: ProductVariant }) {
  const { t } = useTranslation();
  const { gender, variants } = product;
  const facts = [
    [t('catalogue.filters.brand'), product.brand],
    [t('catalogue.filters.age'), ageText(t, product.ageMinMonths, product.ageMaxMonths)],
    [t('catalogue.filters.gender'), gender !== 'none' && t(`catalogue.genders.${gender}`)],
    [t('catalogue.size'), variants.length === 1 && variant?.size],
    [t('catalogue.filters.category'), useCategoryTree().get(product.categoryId)?.name],
    [t('catalogue.sku'), variant?.sku],
  ] as const;
  return (
    <View className="gap-2">
      <Heading>{t('catalogue.about')}</Heading>
      {product.description !== '' && <Text>{product.description}</Text>}
      <View>
        {facts
          .filter(([, value]) => value)
          .map(([name, value]) => (
            <View key={name} className="flex-row gap-4 border-b border-line py-2.5">
              <Text size="small" tone="muted">
                {name}
              </Text>
              <Text size="small" weight="semibold" className="flex-1 text-right">
                {value}
              </Text>
            </View>
          ))}
      </View>
    </View>
  );
}
