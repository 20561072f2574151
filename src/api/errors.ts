import type { components } from './generated/schema';

export type ApiErrorBody = components['schemas']['ApiError'];

/** The server, or a proxy in front of it, answered with an error status. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: ApiErrorBody['code'] | undefined;
  /** The server's explanation in the driver's language. A proxy's error page has none. */
  readonly localizedMessage: string | undefined;
  readonly fieldErrors: Record<string, string>;

  constructor(status: number, body?: Partial<ApiErrorBody>) {
    super(`Request failed with status=${status}, code=${body?.code}`);
    this.status = status;
    this.code = body?.code;
    this.localizedMessage = body?.code ? body.message : undefined;
    this.fieldErrors = body?.fieldErrors ?? {};
  }
}

/** No response arrived. Android reports a timeout and a lost connection identically. */
export class NetworkError extends Error {}

export function hasErrorStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

/** True if the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return (
    error instanceof NetworkError ||
    (error instanceof ApiError && (error.status >= 500 || error.status === 408))
  );
}
