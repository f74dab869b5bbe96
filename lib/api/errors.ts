import type { Schemas } from './types';

/** A refusal by the server, or the code `network` when no answer of ours arrived. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Schemas['ErrorResponse']['details'] = {}
  ) {
    super(message);
    this.name = 'ApiError';
  }

  /** Whether the same request can succeed later without any change. */
  get isTransient(): boolean {
    return this.status === 0 || this.status === 429 || this.status >= 500;
  }
}

export function createNetworkError(cause: unknown): ApiError {
  return new ApiError(0, 'network', `No valid response: ${String(cause)}`);
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}
