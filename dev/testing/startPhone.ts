import {type DriverCore, startDriverCore} from '@/app/services/startDriverCore';
import {openSessionManager} from '@/entities/session/model/sessionManager';
import {migrateDatabase} from '@/shared/database/migrateDatabase';
import type {CorePlatform} from '@/shared/platform';

export type Phone = Awaited<ReturnType<typeof startPhone>>;

/** Starts the app without its screens. A second call on the same storage is an app restart. */
export async function startPhone(platform: CorePlatform) {
  let core: DriverCore | null = null;
  await migrateDatabase(platform.database);
  const session = await openSessionManager(
    platform,
    async (account, client) => {
      core = await startDriverCore({
        platform,
        account,
        client,
        getNotification: () => ({title: 'Run', description: 'Sharing'}),
      });
      return core.stop;
    },
  );

  function getCore(): DriverCore {
    if (!core) {
      throw new Error('No driver has signed in on this phone');
    }
    return core;
  }

  return {session, getCore, getState: () => getCore().work.store.getState()};
}
