import type {Platform} from '../index';
import {systemClock} from '../systemClock';
import {readBuildConfiguration} from './buildConfiguration';
import {camera} from './camera';
import {checkDatabaseExists, openDatabase} from './database';
import {device} from './device';
import {prepareDirectories} from './directories';
import {documentScanner} from './documentScanner';
import {externalApps} from './externalApps';
import {fileStorage} from './fileStorage';
import {haptics} from './haptics';
import {imageResizer} from './imageResizer';
import {lifecycle} from './lifecycle';
import {createLocationProvider} from './location';
import {createMaps} from './maps';
import {createNetwork} from './network';
import {pdf} from './pdf';
import {createPermissions} from './permissions';
import {secureStorage} from './secureStorage';
import {createSettingsStorage} from './settingsStorage';

/** Call it once in a JavaScript runtime, or again after it rejected. */
export async function createNativePlatform(): Promise<Platform> {
  const {serverUrl, mapboxAccessToken} = readBuildConfiguration();
  await prepareDirectories();
  if (!(await checkDatabaseExists())) {
    // An iOS keychain item outlives the app, and a new installation must start signed out.
    await secureStorage.deleteSecret();
  }
  const permissions = createPermissions();

  return {
    serverUrl,
    clock: systemClock,
    database: await openDatabase(),
    files: fileStorage,
    secureStorage,
    settingsStorage: createSettingsStorage(),
    network: createNetwork(),
    lifecycle,
    permissions,
    location: createLocationProvider(permissions),
    camera,
    documentScanner,
    imageResizer,
    maps: createMaps(mapboxAccessToken),
    pdf,
    haptics,
    externalApps,
    device,
  };
}
