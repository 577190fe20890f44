import type { Category } from '@kids-store/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CategoryPicture } from '~/components/category/CategoryPicture';
import { Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';
import { Doodles } from '~/layouts/Doodles';
import { push } from '~/navigation/navigator';

export function PetTile({ categories }: { categories: Category[] }) {
  const { t } = useTranslation();
  if (categories.length === 0) return null;
  const pictured = categories.filter(({ imageKey }) => imageKey).slice(0, 2);
  return (
    <Touchable
      onPress={() => push('ProductList', { section: ['pets'] })}
      className="mx-4 mt-2 flex-row items-center overflow-hidden rounded-card bg-navy px-4 py-3">
      <Doodles />
      <View className="flex-1 gap-0.5 pr-2">
        <Text size="title" weight="bold" tone="white">
          {t('common.sections.pets')}
        </Text>
        <Text size="caption" tone="white">
          {t('catalogue.petsHint')}
        </Text>
      </View>
      {(pictured.length > 0 ? pictured : categories.slice(0, 1)).map((category) => (
        <CategoryPicture key={category.id} category={category} size={60} />
      ))}
    </Touchable>
  );
}
