import type {AxiosAdapter} from 'axios';

export type Unsubscribe = () => void;

export interface Clock {
  getTime(): Date;
  /** Calls `callback` once after `delayMs`. The returned function cancels it. */
  startTimer(callback: () => void, delayMs: number): Unsubscribe;
}

export interface SocketListener {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also reports a failed connection attempt, with code 1006. */
  onClose(code: number): void;
}

export interface Socket {
  send(text: string): void;
  /** After `close`, the listener receives no further event. */
  close(): void;
}

export interface Network {
  httpAdapter: AxiosAdapter;
  openSocket(url: string, listener: SocketListener): Socket;
  /** Reports link changes. `true` does not imply that the server is reachable. */
  subscribeToConnectivity(
    listener: (isConnected: boolean) => void,
  ): Unsubscribe;
}

export interface Lifecycle {
  /** Calls `listener` each time the app returns to the foreground. */
  subscribeToForeground(listener: () => void): Unsubscribe;
}

export type PermissionName = 'camera' | 'location';
/** `requestable`: the system may still prompt. `blocked`: only system Settings can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface Permissions {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface PositionFix extends Coordinates {
  accuracyMeters: number;
  timestampMs: number;
}

export interface TrackingNotification {
  title: string;
  description: string;
}

/** Every method requires the location permission. */
export interface LocationProvider {
  /** Reports a fix every few seconds. At most one watch may be active. */
  watchPosition(listener: (fix: PositionFix) => void): Unsubscribe;
  /** Keeps the watch and timers running in the background. Idempotent; call it in the foreground. */
  startBackgroundTracking(notification: TrackingNotification): Promise<void>;
  stopBackgroundTracking(): Promise<void>;
}

export interface Haptics {
  vibrate(pattern: 'success' | 'warning' | 'error' | 'selection'): void;
}

export interface NavigationDestination {
  address: string;
  coordinates: Coordinates | null;
}

/** Hand-offs to other apps. Each rejects when no app can take it; a cancellation resolves. */
export interface ExternalApps {
  openNavigation(destination: NavigationDestination): Promise<void>;
  dialPhoneNumber(phoneNumber: string): Promise<void>;
  /** `path` is relative to the `FileStorage` root. */
  sharePdf(path: string, fileName: string): Promise<void>;
}

export interface Device {
  appVersion: string;
  buildNumber: string;
  /** BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  /** ISO 3166-1 alpha-2. */
  getCountryCode(): string;
  uses24HourClock(): boolean;
  usesMetricSystem(): boolean;
}
