import {
  ApiError,
  isAccountDisabled,
  isPermanentFailure,
  isUnauthorized,
  UnreachableError,
} from '@/shared/api/errors';

export type SignInError =
  | 'invalid_credentials'
  | 'account_disabled'
  | 'no_connection'
  | 'throttled'
  | 'server_error'
  | 'storage_error';

export function classifySignInError(error: unknown): SignInError {
  if (error instanceof UnreachableError) {
    return 'no_connection';
  }
  if (isAccountDisabled(error)) {
    return 'account_disabled';
  }
  if (isUnauthorized(error) || isPermanentFailure(error)) {
    return 'invalid_credentials';
  }
  if (error instanceof ApiError) {
    return error.status === 429 ? 'throttled' : 'server_error';
  }
  return 'storage_error';
}
