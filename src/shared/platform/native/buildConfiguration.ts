import {Config} from 'react-native-config';

export interface BuildConfiguration {
  /** Has no trailing slash. */
  serverUrl: string;
  mapboxAccessToken: string;
}

/** Reads the values that the native build copied from the environment file. */
export function readBuildConfiguration(): BuildConfiguration {
  const serverUrl = (Config.SERVER_URL ?? '').trim().replace(/\/+$/, '');
  const urlPattern = __DEV__ ? /^https?:\/\/\S+$/ : /^https:\/\/\S+$/;
  if (!urlPattern.test(serverUrl)) {
    throw new Error(
      `SERVER_URL must be an https URL (or http in a debug build), but is "${serverUrl}". ` +
        'Set it in the environment file and rebuild the app.',
    );
  }
  return {
    serverUrl,
    mapboxAccessToken: (Config.MAPBOX_ACCESS_TOKEN ?? '').trim(),
  };
}
