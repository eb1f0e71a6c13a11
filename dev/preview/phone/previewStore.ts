import {create} from 'zustand';
import {
  SETTINGS_STORAGE_KEY,
  type PreviewSettings,
  type PreviewState,
} from '../controls';

export const isInPhoneFrame = window.self !== window.top;

const DEFAULT_SETTINGS: PreviewSettings = {
  serverUrl: import.meta.env.VITE_SERVER_URL ?? 'http://127.0.0.1:8080',
  languageTag: 'en-US',
  fontScale: 1,
  colorScheme: null,
  safeAreaInsets: isInPhoneFrame ? {top: 44, bottom: 24} : {top: 0, bottom: 0},
  cameraPermission: 'granted',
  locationPermission: 'granted',
  promptResult: 'granted',
  position: 'atStop',
  isOnline: true,
  isDiskFull: false,
  isCameraBroken: false,
  scannerResult: 'billOfLading',
  mapState: 'working',
  areExternalAppsAvailable: true,
};

// Only changed settings are stored, so that the defaults can differ between runs.
const readChangedSettings = (): Partial<PreviewSettings> =>
  JSON.parse(localStorage.getItem(SETTINGS_STORAGE_KEY) ?? '{}');

export const usePreviewStore = create<PreviewState>(() => ({
  settings: {...DEFAULT_SETTINGS, ...readChangedSettings()},
  visibleLabel: null,
  isBarcodeCameraMounted: false,
  openTasks: [],
  currentTaskId: null,
  externalAppCalls: [],
}));

export const getSettings = () => usePreviewStore.getState().settings;

export function updateSettings(changes: Partial<PreviewSettings>) {
  localStorage.setItem(
    SETTINGS_STORAGE_KEY,
    JSON.stringify({...readChangedSettings(), ...changes}),
  );
  usePreviewStore.setState({settings: {...getSettings(), ...changes}});
}

/** Calls `applyValue` with the setting's value now and after each change. */
export function watchSetting<Name extends keyof PreviewSettings>(
  name: Name,
  applyValue: (value: PreviewSettings[Name]) => void,
) {
  applyValue(getSettings()[name]);
  usePreviewStore.subscribe(({settings}, previous) => {
    if (settings[name] !== previous.settings[name]) {
      applyValue(settings[name]);
    }
  });
}
