import {nativeModules} from '../../../../dev/testing/nativeModules';
import {writeFileSync} from 'node:fs';
import {AppState} from 'react-native';
import {Config} from 'react-native-config';
import {trigger} from 'react-native-haptic-feedback';
import {
  deleteContainer,
  resetContainer,
} from '../../../../dev/testing/nativeFileSystem';
import {createNativePlatform} from './createNativePlatform';
import {DATA_DIRECTORY} from './directories';

jest.mock('@op-engineering/op-sqlite', () => ({
  open: () => ({execute: jest.fn()}),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@rnmapbox/maps', () => ({}));
jest.mock('axios', () => ({getAdapter: jest.fn()}));
jest.mock('react-native-config', () => ({Config: {}}));
jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));
jest.mock('react-native-localize', () =>
  jest.requireActual('react-native-localize/mock'),
);
jest.mock('react-native-pdf', () => 'PdfView');
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

const deleteKeychainItem = jest.fn();

beforeEach(() => {
  resetContainer();
  Config.SERVER_URL = 'https://api.example';
  nativeModules.RNCGeolocation.setConfiguration = jest.fn();
  nativeModules.RNKeychainManager.resetGenericPasswordForOptions =
    deleteKeychainItem.mockClear();
});
afterEach(() => jest.restoreAllMocks());
afterAll(deleteContainer);

test('the server URL loses surrounding spaces and its trailing slash', async () => {
  Config.SERVER_URL = ' https://api.example/runsheet/ ';

  expect((await createNativePlatform()).serverUrl).toBe(
    'https://api.example/runsheet',
  );
});

test('a debug build accepts http', async () => {
  Config.SERVER_URL = 'http://localhost:8080';

  expect((await createNativePlatform()).serverUrl).toBe(
    'http://localhost:8080',
  );
});

test.each(['http://api.example', 'api.example', 'https://', undefined])(
  'a release build rejects the server URL %s',
  async serverUrl => {
    jest.replaceProperty(global, '__DEV__', false);
    Config.SERVER_URL = serverUrl;

    await expect(createNativePlatform()).rejects.toThrow(
      'SERVER_URL must be an https URL',
    );
  },
);

test('only a new installation deletes the keychain item', async () => {
  await createNativePlatform();
  expect(deleteKeychainItem).toHaveBeenCalledTimes(1);

  writeFileSync(`${DATA_DIRECTORY}/runsheet.sqlite`, '');
  await createNativePlatform();
  expect(deleteKeychainItem).toHaveBeenCalledTimes(1);
});

test('a setting is null until it is written', async () => {
  const {settingsStorage} = await createNativePlatform();
  expect(await settingsStorage.readSetting('language')).toBeNull();

  await settingsStorage.writeSetting('language', 'es');

  expect(await settingsStorage.readSetting('language')).toBe('es');
});

test('the device reports its version and language tags', async () => {
  const {device} = await createNativePlatform();

  expect(device).toMatchObject({appVersion: '1.2.3', buildNumber: '45'});
  expect(device.getLanguageTags()).toEqual(['en-US', 'fr-FR']);
});

test('only the active app state is the foreground', async () => {
  const listener = jest.fn();
  (await createNativePlatform()).lifecycle.subscribeToForeground(listener);
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'active'].forEach(emitAppState);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a scan result vibrates even where touch feedback is switched off', async () => {
  (await createNativePlatform()).haptics.vibrate('error');

  expect(trigger).toHaveBeenCalledWith('notificationError', {
    enableVibrateFallback: true,
    ignoreAndroidSystemSettings: true,
  });
});
