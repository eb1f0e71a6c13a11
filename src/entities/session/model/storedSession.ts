import type {Account} from '@/entities/work/model/workState';
import type {TokenPair} from '@/shared/api/types';
import type {SecureStorage} from '@/shared/platform';

/** One keychain item, because a write of two would not be atomic. */
export interface StoredSession {
  account: Account;
  tokens: TokenPair;
}

export async function readStoredSession(
  secureStorage: SecureStorage,
): Promise<StoredSession | null> {
  const secret = await secureStorage.readSecret();
  return secret === null ? null : JSON.parse(secret);
}

export function writeStoredSession(
  secureStorage: SecureStorage,
  session: StoredSession,
): Promise<void> {
  return secureStorage.writeSecret(JSON.stringify(session));
}
