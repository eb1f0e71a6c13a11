import {setImmediate as waitForImmediate} from 'node:timers/promises';
import {isPending} from '@/entities/outbox/model/outboxEntry';
import type {OutboxOperation, Snapshot} from '@/shared/api/types';
import {createFakeCorePlatform} from '../fakes/createFakeCorePlatform';
import {createFakeClock} from '../fakes/fakeClock';
import {buildSnapshot, TEST_TIME} from './builders';
import {startPhone} from './startPhone';
import {createStubServer} from './stubServer';

/** Signs a driver in on real SQLite, with a stub server and a clock that the test advances. */
export async function startStubbedPhone(snapshot: Partial<Snapshot> = {}) {
  const server = createStubServer();
  server.state.snapshot = buildSnapshot(snapshot);
  const clock = createFakeClock(new Date(TEST_TIME));
  const platform = {
    ...(await createFakeCorePlatform({
      serverUrl: 'https://server.test',
      clock,
    })),
    clock,
    network: server.network,
  };
  let phone = await startPhone(platform);

  // The stub server and SQLite answer in microtasks, which all run before the next immediate.
  const flushPromises = () => waitForImmediate();

  async function signIn(username: string) {
    const error = await phone.session.signIn({
      organization_code: 'NORTHLINE',
      username,
      password: 'password',
    });
    await flushPromises();
    return error;
  }

  await signIn('driver');
  return {
    server,
    platform,
    signIn,
    flushPromises,
    getSession: () => phone.session,
    getCore: () => phone.getCore(),
    getState: () => phone.getState(),
    countPending: () => phone.getState().entries.filter(isPending).length,
    isOffline: () =>
      phone.getCore().syncEngine.statusStore.getState().isOffline,
    async commitOperations(...operations: OutboxOperation[]) {
      await phone.getCore().work.commit(() => ({operations}));
      await flushPromises();
    },
    /** Advances by the second, so that each timer's promises settle before the next timer. */
    async advanceSeconds(seconds: number) {
      for (let elapsedSeconds = 0; elapsedSeconds < seconds; elapsedSeconds++) {
        clock.advanceTime(1000);
        await flushPromises();
      }
    },
    async restartApp() {
      await phone.session.close();
      phone = await startPhone(platform);
      await flushPromises();
    },
  };
}
