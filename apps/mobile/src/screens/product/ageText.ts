import type { TFunction } from 'i18next';

/** A product's age range as a parent would say it: months for babies, then years. */
export function ageText(t: TFunction, min: number | null, max: number | null): string | null {
  const spoken = (months: number, inYears: boolean) =>
    inYears
      ? ({ unit: 'years', count: Math.floor(months / 12) } as const)
      : ({ unit: 'months', count: months } as const);
  const baby = max !== null && max < 24;
  const from = min ? spoken(min, !baby && (min % 12 === 0 || min >= 36)) : null;
  const to = max === null ? null : spoken(max, !baby);

  if (!to) {
    if (from) return t(`catalogue.age.from.${from.unit}`, { count: from.count });
    return min === 0 ? t('catalogue.age.fromBirth') : null;
  }
  if (!from) return t(`catalogue.age.upTo.${to.unit}`, { count: to.count });
  const end = t(`catalogue.age.${to.unit}`, { count: to.count });
  if (from.unit === to.unit) return from.count === to.count ? end : `${from.count}–${end}`;
  return `${t(`catalogue.age.${from.unit}`, { count: from.count })} – ${end}`;
}
