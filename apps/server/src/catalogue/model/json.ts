/**
 * JSON as its UTF-8 bytes, one to a character. Such pieces join as quickly as any strings, and the
 * result becomes a reply by a plain copy, where Cyrillic text would be encoded on every request.
 */
export const encoded = (value: unknown): string =>
  Buffer.from(JSON.stringify(value)).toString('latin1');

export const bytesOf = (pieces: string): Buffer => Buffer.from(pieces, 'latin1');
