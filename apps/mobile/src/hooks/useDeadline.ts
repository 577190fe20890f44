import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shopInfoQuery } from '~/api/shop';
import { useFormat } from '~/localization/format';

const MINUTE_MS = 60_000;

/** Words a promotion's end: its last day in the shop's time zone, or the time left on that day. */
export function useDeadline(): (endsAt: string) => string | undefined {
  const { t } = useTranslation();
  const { date } = useFormat();
  const timeZone = useQuery(shopInfoQuery).data?.timeZone;
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);

  return (endsAt) => {
    const lastMoment = Date.parse(endsAt) - 1;
    const minutes = Math.max(1, Math.ceil((lastMoment - now) / MINUTE_MS));
    const hours = Math.floor(minutes / 60);
    if (hours === 0) return t('promotions.minutesLeft', { count: minutes });
    if (hours < 24) return t('promotions.hoursLeft', { count: hours });
    if (!timeZone) return undefined;
    const year = hours > 300 * 24 ? 'numeric' : undefined;
    return t('promotions.until', { date: date(lastMoment, { timeZone, year }) });
  };
}
