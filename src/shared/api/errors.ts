import type {ErrorBody} from './types';

/** The server itself answered with an error body. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(`HTTP ${status} ${body.error_code}: ${body.message}`);
  }
}

/** No answer from the server: a transport failure, a timeout, or a body from something else, such as a captive portal. */
export class UnreachableError extends Error {}

const PERMANENT_FAILURE_STATUSES = [400, 409, 413, 415, 422];

/** True when sending the same request again cannot succeed. */
export function isPermanentFailure(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    PERMANENT_FAILURE_STATUSES.includes(error.status)
  );
}

export function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

export function isAccountDisabled(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.status === 403 &&
    error.body.disabled === true
  );
}
