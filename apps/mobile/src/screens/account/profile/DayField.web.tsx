import type { DayFieldProps } from './days';

/** The community picker draws nothing in a browser, which has a picker of its own. */
export const DayField = ({ label, value, onChange }: DayFieldProps) => (
  <input
    type="date"
    aria-label={label}
    value={value}
    onChange={(event) => onChange(event.target.value)}
    className="min-h-12 w-full rounded-field border border-edge bg-surface px-3 py-2 text-[16px] text-ink [font-family:-apple-system,Roboto,Arial,sans-serif] dark:[color-scheme:dark]"
  />
);
