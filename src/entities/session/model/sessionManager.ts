import pLimit from 'p-limit';
import {createStore} from 'zustand/vanilla';
import type {Account} from '@/entities/work/model/workState';
import {postLogin, postLogout} from '@/shared/api/authApi';
import {createHttpClient} from '@/shared/api/httpClient';
import type {LoginRequest, TokenPair} from '@/shared/api/types';
import type {CorePlatform} from '@/shared/platform';
import {countOtherDriversArchives} from './archive';
import {
  type AuthenticatedClient,
  createAuthenticatedClient,
  type SessionEndReason,
} from './authenticatedClient';
import {claimDatabase, findDatabaseOwner} from './databaseOwner';
import {classifySignInError, type SignInError} from './signInError';
import {
  readStoredSession,
  type StoredSession,
  writeStoredSession,
} from './storedSession';

export interface SessionState {
  /** Null while nobody is signed in. */
  account: Account | null;
  /** Set when the server ended the last session. */
  endReason: SessionEndReason | null;
  /** How many other drivers have unsent work archived on this phone. */
  archiveCount: number;
}

/** Starts everything that runs for a signed-in driver, and resolves the function that stops it. */
export type StartWorkers = (
  account: Account,
  client: AuthenticatedClient,
) => Promise<() => Promise<void>>;

export type SessionManager = Awaited<ReturnType<typeof openSessionManager>>;

/** Resumes the stored session, without the network. Rejects when storage cannot be read: that is no sign-out. */
export async function openSessionManager(
  platform: CorePlatform,
  startWorkers: StartWorkers,
) {
  const {database, files, secureStorage} = platform;
  const sendRequest = createHttpClient(platform);
  const store = createStore<SessionState>(() => ({
    account: null,
    endReason: null,
    archiveCount: 0,
  }));
  // Starts, ends and keychain writes never interleave.
  const runSerially = pLimit(1);
  let activeSession: {
    client: AuthenticatedClient;
    stopWorkers(): Promise<void>;
  } | null = null;

  async function startSession({account, tokens}: StoredSession) {
    const runIfActive = (task: () => Promise<void>) =>
      runSerially(() =>
        activeSession?.client === client ? task() : undefined,
      );
    const client: AuthenticatedClient = createAuthenticatedClient({
      sendRequest,
      initialTokens: tokens,
      storeTokens: (newTokens: TokenPair) =>
        runIfActive(() =>
          writeStoredSession(secureStorage, {account, tokens: newTokens}),
        ),
      onSessionEnd: reason => runIfActive(() => endSession(reason)),
    });
    const archiveCount = await countOtherDriversArchives(
      files,
      account.driver.id,
    );
    activeSession = {client, stopWorkers: await startWorkers(account, client)};
    store.setState({account, endReason: null, archiveCount});
  }

  async function stopSession() {
    const session = activeSession;
    activeSession = null;
    session?.client.close();
    await session?.stopWorkers();
  }

  async function endSession(endReason: SessionEndReason | null) {
    store.setState({account: null, endReason});
    await stopSession();
    await secureStorage
      .deleteSecret()
      .catch((error: unknown) =>
        console.warn('The stored session was not deleted', error),
      );
  }

  const storedSession = await readStoredSession(secureStorage);
  // The iOS keychain outlives an uninstall and the database does not, so a session counts only beside its data.
  if (
    storedSession &&
    storedSession.account.driver.id === (await findDatabaseOwner(database))
  ) {
    await runSerially(() => startSession(storedSession));
  }

  return {
    store,

    /** Resolves null on success. */
    async signIn(credentials: LoginRequest): Promise<SignInError | null> {
      try {
        const {driver, organization, ...tokens} = await postLogin(
          sendRequest,
          credentials,
        );
        const session = {account: {driver, organization}, tokens};
        await runSerially(async () => {
          await stopSession();
          await claimDatabase(database, files, driver.id);
          await writeStoredSession(secureStorage, session);
          await startSession(session);
        });
        return null;
      } catch (error) {
        return classifySignInError(error);
      }
    },

    /** Keeps the outbox, and does not wait for the server. */
    signOut: () =>
      runSerially(async () => {
        if (activeSession) {
          // Offline, the server's session simply expires: its tokens leave the phone either way.
          postLogout(
            sendRequest,
            activeSession.client.getTokens().refresh_token,
          ).catch(() => undefined);
          await endSession(null);
        }
      }),

    /** Stops the workers and keeps the session, as when the app's process ends. */
    close: () => runSerially(stopSession),
  };
}
