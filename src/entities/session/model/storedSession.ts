import type {Account} from '@/entities/work/model/workState';
import type {TokenPair} from '@/shared/api/types';
import type {SecureStorage} from '@/shared/platform';

/** One keychain item, because a write of two would not be atomic. */
export interface StoredSession {
  account: Account;
  tokens: TokenPair;
}

/** The keychain failed. That is no sign-out, but a driver whose key is lost for good can choose `discardSession`. */
export class SessionUnreadableError extends Error {
  constructor(
    cause: unknown,
    readonly discardSession: () => Promise<void>,
  ) {
    super(`The stored session cannot be read: ${cause}`);
  }
}

export async function readStoredSession(
  secureStorage: SecureStorage,
): Promise<StoredSession | null> {
  try {
    const secret = await secureStorage.readSecret();
    return secret === null ? null : JSON.parse(secret);
  } catch (error) {
    throw new SessionUnreadableError(error, () => secureStorage.deleteSecret());
  }
}

export function writeStoredSession(
  secureStorage: SecureStorage,
  session: StoredSession,
): Promise<void> {
  return secureStorage.writeSecret(JSON.stringify(session));
}
