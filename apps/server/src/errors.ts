/** A refusal that reaches the caller as `{code, message, ...details}`. */
export class ShopError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: object = {}
  ) {
    super(message);
  }
}

/** `fields` holds a message for each bad field, by path. */
export function badInput(fields: Record<string, string>): ShopError {
  const message = Object.entries(fields).map(([field, problem]) => `${field}: ${problem}`);
  return new ShopError(400, 'bad_input', message.join('; '), { fields });
}

export const unauthorised = (message = 'The token is missing, wrong or expired') =>
  new ShopError(401, 'unauthorised', message);

export const notFound = (what: string) => new ShopError(404, 'not_found', `No such ${what}`);

export const refusal = (code: string, message: string, details?: object) =>
  new ShopError(409, code, message, details);

export const unavailable = (message: string) => new ShopError(503, 'unavailable', message);

/** Ends a command with its message alone, and no stack. */
export class CommandError extends Error {}

/** The `code` of a system or database error, such as `ENOENT` or `23505`. */
export const codeOf = (error: unknown): string =>
  error instanceof Error && 'code' in error ? String(error.code) : '';
