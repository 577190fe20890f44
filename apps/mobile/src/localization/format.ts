import { useTranslation } from 'react-i18next';

function formatsFor(locale: string) {
  const whole = new Intl.NumberFormat(locale);
  const exact = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });
  const date = (moment: string | number, options: Intl.DateTimeFormatOptions) =>
    new Date(moment).toLocaleString(locale, { day: 'numeric', month: 'long', ...options });
  return {
    locale,
    number: (value: number) => whole.format(value),
    money: (roubles: number) =>
      `${(Number.isInteger(roubles) ? whole : exact).format(roubles)}\u00a0₽`,
    /** A calendar day (`2027-03-08`), which is the same in every time zone. */
    day: (day: string, options?: Intl.DateTimeFormatOptions) =>
      date(day, { ...options, timeZone: 'UTC' }),
    /** The day of a moment, in the phone's time zone unless `options` names another. */
    date: (moment: string | number, options: Intl.DateTimeFormatOptions = {}) =>
      date(moment, options),
    dateTime: (moment: string | number) => date(moment, { hour: '2-digit', minute: '2-digit' }),
  };
}

const formats = { en: formatsFor('en-GB'), ru: formatsFor('ru-RU') };

export type Format = typeof formats.en;

export const useFormat = (): Format =>
  useTranslation().i18n.language === 'ru' ? formats.ru : formats.en;
