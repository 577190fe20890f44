const LATIN_ROWS = ['qwertyuiop[]', "asdfghjkl;'", 'zxcvbnm,.', '`'];
const RUSSIAN_ROWS = ['йцукенгшщзхъ', 'фывапролджэ', 'ячсмитьбю', 'ё'];

const LATIN = `${LATIN_ROWS.join('')}{}:"<>~`;
const RUSSIAN = `${RUSSIAN_ROWS.join('')}хъжэбюё`;

/** What the same keys give in the other layout: `rerkf` is `кукла`, and `дупщ` is `lego`. */
export function inOtherLayout(typed: string): string {
  const lower = typed.toLowerCase();
  const [from, to] = /[а-яё]/.test(lower) ? [RUSSIAN, LATIN] : [LATIN, RUSSIAN];
  return [...lower].map((key) => to[from.indexOf(key)] ?? key).join('');
}

/** Each row starts half a key further right than the one above. */
const PLACES = new Map(
  [LATIN_ROWS, RUSSIAN_ROWS].flatMap((rows) =>
    rows.flatMap((keys, y) => [...keys].map((key, x) => [key, { x: x + y / 2, y }] as const))
  )
);

export function areNeighbours(a: string, b: string): boolean {
  const [one, other] = [PLACES.get(a), PLACES.get(b)];
  return !!one && !!other && Math.abs(one.x - other.x) <= 1 && Math.abs(one.y - other.y) <= 1;
}
