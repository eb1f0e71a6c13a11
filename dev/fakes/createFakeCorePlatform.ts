import axios from 'axios';
import {WebSocket} from 'ws';
import type {Clock} from '@/shared/platform';
import {openWebSocket} from '@/shared/platform/openWebSocket';
import {systemClock} from '@/shared/platform/systemClock';
import {createFakeDatabase, type FakeDatabase} from './fakeDatabase';
import {createFakeFileStorage, type FakeFileStorage} from './fakeFileStorage';
import {
  createFakeSecureStorage,
  type FakeSecureStorage,
} from './fakeKeyValueStorage';
import {createFakeLifecycle} from './fakeLifecycle';
import {createFakeLocation} from './fakeLocation';
import {createFakeNetwork} from './fakeNetwork';
import {createFakePermissions} from './fakePermissions';

interface FakeCorePlatformOptions {
  serverUrl: string;
  clock?: Clock;
  /** An earlier platform whose storage this one takes over, as after an app restart. */
  storage?: {
    database: FakeDatabase;
    files: FakeFileStorage;
    secureStorage: FakeSecureStorage;
  };
}

/** Creates a `CorePlatform` for Node, with real HTTP and WebSocket connections to `serverUrl`. */
export async function createFakeCorePlatform({
  serverUrl,
  clock = systemClock,
  storage,
}: FakeCorePlatformOptions) {
  return {
    serverUrl,
    clock,
    database: storage?.database ?? (await createFakeDatabase()),
    files: storage?.files ?? createFakeFileStorage(),
    secureStorage: storage?.secureStorage ?? createFakeSecureStorage(),
    network: createFakeNetwork({
      httpAdapter: axios.getAdapter('http'),
      openSocket: (url, listener) => openWebSocket(WebSocket, url, listener),
    }),
    lifecycle: createFakeLifecycle(),
    permissions: createFakePermissions(),
    location: createFakeLocation(clock),
  };
}
