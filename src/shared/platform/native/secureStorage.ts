import pLimit from 'p-limit';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {SecureStorage} from '../storage';

const service = 'com.runsheet.driver.session';

// An iOS write deletes the item and then inserts it; a concurrent read would find nothing.
const runSerially = pLimit(1);

export const secureStorage: SecureStorage = {
  readSecret: () =>
    runSerially(async () => {
      const credentials = await getGenericPassword({service});
      return credentials ? credentials.password : null;
    }),
  writeSecret: secret =>
    runSerially(async () => {
      const result = await setGenericPassword('session', secret, {
        service,
        // Tokens are refreshed during a run, while the screen is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`The keychain did not store the item ${service}`);
      }
    }),
  deleteSecret: () =>
    runSerially(async () => {
      await resetGenericPassword({service});
    }),
};
