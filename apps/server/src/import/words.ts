const INVISIBLE = /[\0-\x08\x0b\x0c\x0e-\x1f\x7f\u00ad\u200b\u2060\ufeff]/g;

/** Text with its line breaks kept, and without what a copy and paste leaves behind. */
export const tidyText = (value: string): string =>
  value.normalize().replace(INVISIBLE, '').replace(/\r\n?/g, '\n').trim();

export const tidyLine = (value: string): string => tidyText(value).replace(/\s+/g, ' ');

/** The form in which two spellings of one name are equal. */
export const nameKey = (name: string): string => tidyLine(name).toLowerCase().replaceAll('ё', 'е');

/** A leading apostrophe stops a spreadsheet from running a cell. Reading takes it off again. */
export const guardFormula = (value: string) => value.replace(/^(?='*[=#+\-@\t\r＝＋－＠])/, "'");
export const unguardFormula = (value: string) => value.replace(/^'(?='*[=#+\-@\t\r＝＋－＠])/, '');
