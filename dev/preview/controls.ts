import type {PermissionStatus, Unsubscribe} from '@/shared/platform';
import type {FakeHaptics} from '../fakes/fakeDevice';
import type {ExternalAppCall} from '../fakes/fakeExternalApps';
import type {FakePosition} from '../fakes/fakeLocation';

export const SETTINGS_STORAGE_KEY = 'preview-settings';
/** Dispatched on the top window each time the app's page has set `window.preview`. */
export const PREVIEW_READY_EVENT = 'preview-ready';

export type ScannerResult =
  | 'billOfLading'
  | 'threePages'
  | 'sideways'
  | 'corrupt'
  | 'cancelled'
  | 'unavailable';

/** The state of the simulated phone. It survives a page reload. */
export interface PreviewSettings {
  /** Read when the page loads. */
  serverUrl: string;
  languageTag: string;
  fontScale: number;
  /** Null follows the browser. */
  colorScheme: 'light' | 'dark' | null;
  safeAreaInsets: {top: number; bottom: number};
  cameraPermission: PermissionStatus;
  locationPermission: PermissionStatus;
  /** The status that a prompt for a `requestable` permission ends in. */
  promptResult: PermissionStatus;
  /** `atStop` and `farAway` are relative to the current stop. Null means no GPS signal. */
  position: 'atStop' | 'farAway' | FakePosition | null;
  isOnline: boolean;
  isDiskFull: boolean;
  isCameraBroken: boolean;
  scannerResult: ScannerResult;
  mapState: 'working' | 'failing' | 'unconfigured';
  areExternalAppsAvailable: boolean;
}

/** A stop or packing order that is still open, with the labels that belong to it. */
export interface OpenTask {
  id: string;
  title: string;
  labels: {code: string; isScanned: boolean}[];
}

export interface PreviewState {
  settings: PreviewSettings;
  /** The barcode in front of the camera. */
  visibleLabel: string | null;
  isBarcodeCameraMounted: boolean;
  openTasks: OpenTask[];
  /** The stop or packing order that the driver is most likely working. */
  currentTaskId: string | null;
  externalAppCalls: ExternalAppCall[];
}

/** What the panel and the browser tests use to drive the fakes. */
export interface PreviewControls {
  getState(): PreviewState;
  subscribe(listener: () => void): Unsubscribe;
  updateSettings(changes: Partial<PreviewSettings>): void;
  /** Keeps `code` in front of the camera until the next call. Null takes it away. */
  setVisibleLabel(code: string | null): void;
  enterForeground(): void;
  getHapticPatterns(): FakeHaptics['patterns'];
  /** Returns the stored file at `path` as a base64 data URI. */
  getFileUri(path: string): string;
  /** Deletes the database, files, session and settings, and reloads the page. */
  resetPhone(): Promise<void>;
}

declare global {
  interface Window {
    preview: PreviewControls;
  }
}
