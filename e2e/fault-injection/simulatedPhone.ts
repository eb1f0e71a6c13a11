import {randomBytes} from 'node:crypto';
import {setTimeout as delay} from 'node:timers/promises';
import type {LoginRequest} from '@/shared/api/types';
import {createFakeCorePlatform} from '../../dev/fakes/createFakeCorePlatform';
import {computeSha256} from '../../dev/fakes/fakeFileStorage';
import {type Phone, startPhone} from '../../dev/testing/startPhone';
import {createAppProcess} from './appProcess';
import {type FaultInjector, injectNetworkFaults} from './faultyNetwork';
import {type ActionLog, recordCommittedItems} from './actionLog';

const SIGN_IN_RETRY_DELAY_MS = 100;
const FILE_SIGNATURES = {
  'image/jpeg': Buffer.from([0xff, 0xd8, 0xff, 0xe0]),
  'application/pdf': Buffer.from('%PDF-1.7\n'),
};

export type SimulatedPhone = Awaited<ReturnType<typeof createSimulatedPhone>>;

/** A phone whose storage persists across app crashes. */
export async function createSimulatedPhone(
  serverUrl: string,
  injector: FaultInjector,
) {
  const actionLog: ActionLog = {items: new Map(), sha256ByFileId: new Map()};
  const fakes = await createFakeCorePlatform({serverUrl});
  const device = {
    ...fakes,
    database: recordCommittedItems(fakes.database, actionLog),
    network: injectNetworkFaults(fakes.network, injector),
  };
  let appProcess = createAppProcess(device, injector);
  let startingApp = startPhone(appProcess.platform);

  /** Runs `task` in the app, launching it if it has exited. Resolves false if the app crashes first. */
  async function runInApp(
    task: (app: Phone) => Promise<void>,
  ): Promise<boolean> {
    if (!appProcess.isAlive()) {
      appProcess = createAppProcess(device, injector);
      startingApp = startPhone(appProcess.platform);
    }
    return Promise.race([
      startingApp.then(task).then(() => true),
      appProcess.exited.then(() => false),
    ]);
  }

  return {
    actionLog,
    runInApp,
    setOnline: fakes.network.setOnline,
    kill: () => appProcess.kill(),
    getApp: () => startingApp,

    /** Tries until the driver is signed in, going online if that is needed. */
    async ensureSignedIn(driver: {id: string; credentials: LoginRequest}) {
      let isSignedIn = false;
      while (!isSignedIn) {
        await runInApp(async ({session}) => {
          if (session.store.getState().account?.driver.id !== driver.id) {
            fakes.network.setOnline(true);
            await session.signOut();
            if ((await session.signIn(driver.credentials)) !== null) {
              return delay(SIGN_IN_RETRY_DELAY_MS);
            }
          }
          isSignedIn = true;
        });
      }
    },

    async saveRandomFile(
      app: Phone,
      mediaType: keyof typeof FILE_SIGNATURES,
    ): Promise<string> {
      const bytes = Buffer.concat([
        FILE_SIGNATURES[mediaType],
        randomBytes(2048),
      ]);
      const id = await app.getCore().fileRepository.saveBytes(bytes, mediaType);
      actionLog.sha256ByFileId.set(id, await computeSha256(bytes));
      return id;
    },
  };
}
