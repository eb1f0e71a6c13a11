import {openFileRepository} from '@/entities/file/model/fileRepository';
import {
  type LocationTracker,
  startLocationTracker,
} from '@/entities/location/model/locationTracker';
import {createPingQueue} from '@/entities/location/model/pingQueue';
import type {AuthenticatedClient} from '@/entities/session/model/authenticatedClient';
import {startSyncEngine} from '@/entities/sync/model/syncEngine';
import {
  createSyncStatusStore,
  trackReachability,
} from '@/entities/sync/model/syncStatus';
import {listReferencedFileIds} from '@/entities/work/model/listReferencedFileIds';
import type {Account} from '@/entities/work/model/workState';
import {openWorkStore} from '@/entities/work/model/workStore';
import {createDriverApi} from '@/shared/api/driverApi';
import type {CorePlatform, TrackingNotification} from '@/shared/platform';

interface DriverCoreOptions {
  platform: CorePlatform;
  account: Account;
  client: AuthenticatedClient;
  getNotification(): TrackingNotification;
}

export type DriverCore = Awaited<ReturnType<typeof startDriverCore>>;

/** Wires storage, sync and tracking for one signed-in driver. It needs no screen, so it also runs in Node. */
export async function startDriverCore({
  platform,
  account,
  client,
  getNotification,
}: DriverCoreOptions) {
  const {clock, database, files} = platform;
  const statusStore = createSyncStatusStore();
  const api = createDriverApi(
    trackReachability(client.sendRequest, statusStore, clock),
  );
  const work = await openWorkStore({
    account,
    database,
    clock,
    getRecentPosition: () => locationTracker.getRecentFix(),
  });
  const fileRepository = await openFileRepository({database, files, api});
  const pingQueue = createPingQueue({
    driverId: account.driver.id,
    database,
    clock,
    api,
  });
  const locationTracker: LocationTracker = await startLocationTracker({
    platform,
    work,
    pingQueue,
    getNotification,
  });
  const fileCleanup = fileRepository
    .deleteUnreferencedFiles(listReferencedFileIds(work.store.getState()))
    .catch((error: unknown) =>
      console.warn('Unreferenced files were not deleted', error),
    );
  const syncEngine = startSyncEngine({
    platform,
    work,
    fileRepository,
    api,
    statusStore,
    getAccessToken: () => client.getTokens().access_token,
    flushPings: pingQueue.flushNow,
  });

  async function stop() {
    syncEngine.stop();
    locationTracker.stop();
    pingQueue.stop();
    // The next sign-in may restore archived files to the paths that the clean-up deletes.
    await Promise.all([work.close(), fileCleanup]);
  }

  return {work, fileRepository, locationTracker, syncEngine, stop};
}
