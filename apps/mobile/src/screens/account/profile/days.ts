const pad = (n: number) => String(n).padStart(2, '0');

/** The calendar day of a moment on this phone, as `2027-03-08`. */
export const dayOf = (moment: Date) =>
  `${moment.getFullYear()}-${pad(moment.getMonth() + 1)}-${pad(moment.getDate())}`;

/** Noon, so that no change of the clocks moves it to another day. */
export const momentOf = (day: string) => new Date(`${day}T12:00:00`);

export interface DayFieldProps {
  label: string;
  /** Empty when there is none. */
  value: string;
  onChange: (day: string) => void;
}
