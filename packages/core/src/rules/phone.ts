import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

/** A Russian mobile number in E.164, however it was typed; null for anything else. */
export function normalisePhone(typed: string): string | null {
  // A number copied from the phone's contacts comes wrapped in direction marks.
  const visible = typed
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/\s/g, ' ');
  const phone = parsePhoneNumberFromString(visible.trim(), {
    defaultCountry: 'RU',
    extract: false,
  });
  return phone?.country === 'RU' && phone.isValid() && !phone.ext ? phone.number : null;
}

/** `+79161234567` as `+7 916 123-45-67`. */
export function formatPhone(e164: string): string {
  return e164.replace(/^\+7(\d{3})(\d{3})(\d{2})(\d{2})$/, '+7 $1 $2-$3-$4');
}
