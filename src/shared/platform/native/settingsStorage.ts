import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {SettingsStorage} from '../storage';

export function createSettingsStorage(): SettingsStorage {
  const storage = createAsyncStorage('settings');
  return {
    readSetting: key => storage.getItem(key),
    writeSetting: (key, value) => storage.setItem(key, value),
  };
}
