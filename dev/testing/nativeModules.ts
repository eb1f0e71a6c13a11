// Registers the native half of each library, so that adapter tests run the library's own
// JavaScript. Import it before the adapter, and assign the native methods that a test needs.
import {NativeModules} from 'react-native';
import {nativeFileSystem} from './nativeFileSystem';

const createEventEmitterModule = () => ({
  addListener() {},
  removeListeners() {},
});

export const nativeModules = Object.assign(NativeModules, {
  DocumentScanner: {},
  OPSQLite: {getConstants: () => ({})},
  ReactNativeFs: nativeFileSystem,
  RNBackgroundActions: createEventEmitterModule(),
  RNCameraKitModule: {},
  RNCGeolocation: createEventEmitterModule(),
  RNCImageEditor: {},
  RNCNetInfo: {
    ...createEventEmitterModule(),
    configure() {},
    getCurrentState: () => new Promise(() => {}),
  },
  RNDeviceInfo: {
    ...createEventEmitterModule(),
    bundleId: 'com.runsheet.driver',
    appVersion: '1.2.3',
    buildNumber: '45',
  },
  RNKeychainManager: {},
  RNShare: {getConstants: () => ({}), isBase64File: async () => false},
});
