import type { AgeBand } from '@kids-store/core';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useCategoryTree } from '~/hooks/useCategories';
import { useFormat } from '~/localization/format';
import type { Filters } from '~/store/listFilters';
import { toggled } from './filters';
import type { ProductList } from './useProductList';

export const SWITCHES = ['onSale', 'inStock', 'myStores'] as const;

export interface AppliedFilter {
  key: string;
  label: string;
  /** The change that takes it off. */
  off: Filters;
}

export const bandName = (t: TFunction, band: AgeBand) =>
  `${t(`catalogue.bands.${band}.span`)} ${t(`catalogue.bands.${band}.unit`)}`;

/** Each applied value by name: those of the sheet, and the toolbar's switches. */
export function useAppliedFilters({ filters, query }: ProductList) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const tree = useCategoryTree();

  const each = <T extends string>(name: keyof Filters, all: T[] = [], label: (one: T) => string) =>
    all.map((one) => ({ key: name + one, label: label(one), off: { [name]: toggled(all, one) } }));

  const { priceMin, priceMax } = query;
  const price = [
    priceMin !== undefined && t('common.from', { price: money(priceMin) }),
    priceMax !== undefined && t('catalogue.filters.upTo', { price: money(priceMax) }),
  ]
    .filter(Boolean)
    .join(' ');

  const values: AppliedFilter[] = [
    ...each(
      'category',
      filters.category,
      (id) => tree.get(id)?.name ?? t('catalogue.filters.category')
    ),
    ...each('gender', filters.gender, (gender) => t(`catalogue.genders.${gender}`)),
    ...each('age', filters.age, (band) => bandName(t, band)),
    ...each('size', filters.size, (size) => t('catalogue.filters.sizeNamed', { size })),
    ...each('brand', filters.brand, (brand) => brand),
    ...each('store', filters.store, () => t('catalogue.filters.store')),
    ...(price
      ? [{ key: 'price', label: price, off: { priceMin: undefined, priceMax: undefined } }]
      : []),
  ];
  const switches: AppliedFilter[] = SWITCHES.filter((name) => filters[name]).map((name) => ({
    key: name,
    label: t(`catalogue.filters.${name}`),
    off: { [name]: undefined },
  }));
  return { values, switches };
}
