import axios from 'axios';
import type {Platform} from '@/shared/platform';
import {openWebSocket} from '@/shared/platform/openWebSocket';
import {systemClock} from '@/shared/platform/systemClock';
import type {FakeDatabase} from '../../fakes/fakeDatabase';
import {createFakeDevice, createFakeHaptics} from '../../fakes/fakeDevice';
import {createFakeExternalApps} from '../../fakes/fakeExternalApps';
import type {FakeFileStorage} from '../../fakes/fakeFileStorage';
import {
  createFakeSecureStorage,
  createFakeSettingsStorage,
} from '../../fakes/fakeKeyValueStorage';
import {createFakeLifecycle} from '../../fakes/fakeLifecycle';
import {createFakeLocation} from '../../fakes/fakeLocation';
import {createFakeNetwork} from '../../fakes/fakeNetwork';
import {createFakePermissions} from '../../fakes/fakePermissions';
import {fakeCamera} from './fakeCamera';
import {fakeDocumentScanner, fakeImageResizer} from './fakeImages';
import {FakeMapView} from './FakeMapView';
import {fakePdf} from './fakePdf';
import {getSettings} from './previewStore';

export type PreviewPlatform = ReturnType<typeof createPreviewPlatform>;

export function createPreviewPlatform(storage: {
  database: FakeDatabase;
  files: FakeFileStorage;
}) {
  return {
    ...storage,
    serverUrl: getSettings().serverUrl,
    clock: systemClock,
    secureStorage: createFakeSecureStorage(localStorage),
    settingsStorage: createFakeSettingsStorage(localStorage),
    network: createFakeNetwork({
      httpAdapter: axios.getAdapter('xhr'),
      openSocket: (url, listener) => openWebSocket(WebSocket, url, listener),
    }),
    lifecycle: createFakeLifecycle(),
    permissions: createFakePermissions(),
    location: createFakeLocation(systemClock),
    camera: fakeCamera,
    documentScanner: fakeDocumentScanner,
    imageResizer: fakeImageResizer,
    maps: {
      get isConfigured() {
        return getSettings().mapState !== 'unconfigured';
      },
      MapView: FakeMapView,
    },
    pdf: fakePdf,
    haptics: createFakeHaptics(),
    externalApps: createFakeExternalApps(),
    device: createFakeDevice(getSettings().languageTag),
  } satisfies Platform;
}
