import { useTranslation } from 'react-i18next';
import { useFormat } from '~/localization/format';

/** Writes metres as "350 m", "2.4 km" or "160 km". */
export function useDistance() {
  const { t } = useTranslation();
  const { number } = useFormat();
  return (metres: number) => {
    if (metres < 995) return t('places.metres', { distance: Math.round(metres / 10) * 10 });
    const km = metres < 10_000 ? Math.round(metres / 100) / 10 : Math.round(metres / 1000);
    return t('places.kilometres', { distance: number(km) });
  };
}
