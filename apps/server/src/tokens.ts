import { hash, randomBytes } from 'node:crypto';

export const newToken = (): string => randomBytes(32).toString('base64url');

/** Tokens are stored only as this. They are random, so a fast hash is enough. */
export const hashToken = (token: string): string => hash('sha256', token, 'base64url');
