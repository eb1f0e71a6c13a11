import {Appearance} from 'react-native';
import {updatePreferences} from '@/shared/preferences';
import {createFakeDevice} from '../../fakes/fakeDevice';
import {PREVIEW_READY_EVENT} from '../controls';
import type {PreviewPlatform} from './createPreviewPlatform';
import {clearPersistentStorage} from './persistentStorage';
import {updateSettings, usePreviewStore, watchSetting} from './previewStore';

function applySettings(platform: PreviewPlatform) {
  const {permissions, lifecycle} = platform;
  for (const name of ['camera', 'location'] as const) {
    watchSetting(`${name}Permission`, status => {
      permissions.setStatus(name, status);
      // On a phone, a permission changes in system Settings, after which the app returns.
      lifecycle.enterForeground();
    });
  }
  watchSetting('promptResult', permissions.setPromptResult);
  permissions.subscribeToPrompts(({name, status}) =>
    updateSettings({[`${name}Permission`]: status}),
  );
  watchSetting('isOnline', platform.network.setOnline);
  watchSetting('isDiskFull', platform.database.setDiskFull);
  watchSetting('isDiskFull', platform.files.setDiskFull);
  watchSetting('areExternalAppsAvailable', platform.externalApps.setAvailable);
  watchSetting('colorScheme', scheme =>
    Appearance.setColorScheme(scheme ?? 'auto'),
  );
  watchSetting('languageTag', languageTag => {
    Object.assign(platform.device, createFakeDevice(languageTag));
    // Any preference update makes the app read the device's language again.
    updatePreferences({});
  });
  watchSetting('safeAreaInsets', ({top, bottom}) => {
    document.body.style.setProperty('--inset-top', `${top}px`);
    document.body.style.setProperty('--inset-bottom', `${bottom}px`);
  });
}

/** Makes the fakes follow the preview's settings, and publishes `window.preview`. */
export function connectControls(platform: PreviewPlatform) {
  applySettings(platform);
  platform.externalApps.subscribeToCalls(() =>
    usePreviewStore.setState({
      externalAppCalls: [...platform.externalApps.calls],
    }),
  );
  window.preview = {
    getState: usePreviewStore.getState,
    subscribe: usePreviewStore.subscribe,
    updateSettings,
    setVisibleLabel: visibleLabel => usePreviewStore.setState({visibleLabel}),
    enterForeground: platform.lifecycle.enterForeground,
    getHapticPatterns: () => platform.haptics.patterns,
    getFileUri: platform.files.getUri,
    async resetPhone() {
      await clearPersistentStorage();
      location.reload();
    },
  };
  window.parent.dispatchEvent(new Event(PREVIEW_READY_EVENT));
}
