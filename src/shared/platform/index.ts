import type {Camera, DocumentScanner, ImageResizer, Maps, Pdf} from './media';
import type {
  Database,
  FileStorage,
  SecureStorage,
  SettingsStorage,
} from './storage';
import type {
  Clock,
  Device,
  ExternalApps,
  Haptics,
  Lifecycle,
  LocationProvider,
  Network,
  Permissions,
} from './system';

export type * from './media';
export type * from './storage';
export type * from './system';

/** The adapters that need no screen: everything that storage, sync and tracking use. */
export interface CorePlatform {
  serverUrl: string;
  clock: Clock;
  database: Database;
  files: FileStorage;
  secureStorage: SecureStorage;
  network: Network;
  lifecycle: Lifecycle;
  permissions: Permissions;
  location: LocationProvider;
}

/** Everything that an entry point hands to `App`. */
export interface Platform extends CorePlatform {
  settingsStorage: SettingsStorage;
  camera: Camera;
  documentScanner: DocumentScanner;
  imageResizer: ImageResizer;
  maps: Maps;
  pdf: Pdf;
  haptics: Haptics;
  externalApps: ExternalApps;
  device: Device;
}
