import {nativeModules} from '../../../../dev/testing/nativeModules';
import {secureStorage} from './secureStorage';

const keychain = nativeModules.RNKeychainManager;

beforeEach(() => {
  let item = false;
  keychain.getGenericPasswordForOptions = async () => item;
  // As on iOS, the item is deleted before the new one is inserted.
  keychain.setGenericPasswordForOptions = jest.fn(
    async ({service}, username, password) => {
      item = false;
      await new Promise(setImmediate);
      item = {service, username, password, storage: 'keychain'};
      return {service, storage: 'keychain'};
    },
  );
});

test('an absent item is null', async () => {
  expect(await secureStorage.readSecret()).toBeNull();
});

test('a keychain error rejects instead of reporting an absent item', async () => {
  keychain.getGenericPasswordForOptions = jest
    .fn()
    .mockRejectedValue(new Error('E_CRYPTO_FAILED'));

  await expect(secureStorage.readSecret()).rejects.toThrow('E_CRYPTO_FAILED');
});

test('a read during a write returns the new secret', async () => {
  secureStorage.writeSecret('tokens');

  expect(await secureStorage.readSecret()).toBe('tokens');
});

test('the item is readable while locked and stays on this device', async () => {
  await secureStorage.writeSecret('tokens');

  expect(keychain.setGenericPasswordForOptions.mock.calls[0][0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});
