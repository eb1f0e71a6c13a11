import type {SecureStorage, SettingsStorage} from '@/shared/platform';

/** The part of the Web Storage API that the fakes use: the preview passes `localStorage`. */
interface KeyValueStore {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

const SECRET_KEY = 'secret';

function createMemoryStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: key => void values.delete(key),
  };
}

export interface FakeSecureStorage extends SecureStorage {
  /** While locked, every call rejects, as the keychain does before the first unlock. */
  setLocked(isLocked: boolean): void;
}

export function createFakeSecureStorage(
  store = createMemoryStore(),
): FakeSecureStorage {
  let isLocked = false;

  function getUnlockedStore() {
    if (isLocked) {
      throw new Error('The keychain is locked');
    }
    return store;
  }

  return {
    readSecret: async () => getUnlockedStore().getItem(SECRET_KEY),
    writeSecret: async secret => getUnlockedStore().setItem(SECRET_KEY, secret),
    deleteSecret: async () => getUnlockedStore().removeItem(SECRET_KEY),
    setLocked(value) {
      isLocked = value;
    },
  };
}

export function createFakeSettingsStorage(
  store = createMemoryStore(),
): SettingsStorage {
  return {
    readSetting: async key => store.getItem(`setting:${key}`),
    writeSetting: async (key, value) => store.setItem(`setting:${key}`, value),
  };
}
