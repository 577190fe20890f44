import type { ErrorBody } from '@kids-store/core';

/** A call that failed. `status` is 0 when no reply came, so a write may or may not have happened. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly body?: ErrorBody
  ) {
    super(body?.message ?? `No usable reply (${status})`);
  }
}

export const hasStatus = (error: unknown, status: number): error is ApiError =>
  error instanceof ApiError && error.status === status;

export const isOffline = (error: unknown): boolean => hasStatus(error, 0);

export const isServerFault = (error: unknown): boolean =>
  error instanceof ApiError && (error.status >= 500 || error.status === 429);
