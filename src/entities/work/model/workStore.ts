import pLimit from 'p-limit';
import {v4 as createUuid} from 'uuid';
import {createStore} from 'zustand/vanilla';
import type {OutboxEntry} from '@/entities/outbox/model/outboxEntry';
import {loadEntries} from '@/entities/outbox/model/outboxRepository';
import type {ChangedRows, Snapshot} from '@/shared/api/types';
import type {
  Clock,
  Coordinates,
  Database,
  SqlStatement,
} from '@/shared/platform';
import type {Action, ActionResult} from './action';
import {loadDrafts} from './draftRepository';
import {canMergeChangedRows, mergeChangedRows} from './mergeChangedRows';
import {
  buildChangeWrite,
  buildSnapshotWrite,
  loadServerState,
} from './snapshotRepository';
import {
  deriveWork,
  recordAction,
  recordEntryUpdates,
  recordRetry,
  recordServerState,
  type Transition,
  type WorkStoreState,
} from './transitions';
import {
  type Account,
  createEmptyWorkState,
  createWorkState,
  type WorkState,
} from './workState';

interface WorkStoreDependencies {
  account: Account;
  database: Database;
  clock: Clock;
  getRecentPosition(): Coordinates | null;
}

export type WorkStore = Awaited<ReturnType<typeof openWorkStore>>;

/** Opens one driver's work. Every change commits to SQLite first and reaches `store` second. */
export async function openWorkStore({
  account,
  database,
  clock,
  getRecentPosition,
}: WorkStoreDependencies) {
  const storedWork = {
    serverState:
      (await loadServerState(database)) ?? createEmptyWorkState(account),
    entries: await loadEntries(database, account.driver.id),
    drafts: await loadDrafts(database),
  };
  const store = createStore<WorkStoreState>(() => ({
    ...storedWork,
    work: deriveWork(storedWork),
  }));
  const runSerially = pLimit(1);
  let isClosed = false;

  function runExclusive<Result>(
    task: (state: WorkStoreState) => Promise<Result>,
  ): Promise<Result> {
    if (isClosed) {
      return Promise.reject(
        new Error(`The work store of driver ${account.driver.id} is closed`),
      );
    }
    return runSerially(() => task(store.getState()));
  }

  async function persistTransition(
    {state, statements}: Transition,
    onStored?: () => void,
  ) {
    if (statements.length > 0) {
      await database.executeTransaction(statements);
      store.setState(state);
    }
    onStored?.();
  }

  function persistServerState(
    serverState: WorkState,
    serverStatements: SqlStatement[],
  ) {
    const {state, statements} = recordServerState(
      store.getState(),
      serverState,
      clock.getTime().toISOString(),
    );
    return persistTransition({
      state,
      statements: [...serverStatements, ...statements],
    });
  }

  return {
    store,

    /**
     * Resolves once the result of `action` is durable and displayed. After a rejection nothing has changed.
     * React renders the state that `onStored` sets together with the result; after an `await` it takes a second render.
     * `onStored` must not throw.
     */
    commit<Result extends ActionResult>(
      action: Action<Result>,
      onStored?: (result: Result) => void,
    ): Promise<Result> {
      const position = getRecentPosition();
      const context = {
        time: clock.getTime().toISOString(),
        position: position && {lat: position.lat, lng: position.lng},
        createId: () => createUuid(),
      };
      return runExclusive(async state => {
        const result = action(state.work, context);
        await persistTransition(recordAction(state, result, context.time), () =>
          onStored?.(result),
        );
        return result;
      });
    },

    /** Ignores a snapshot that is older than the stored one. */
    storeSnapshot: (snapshot: Snapshot) =>
      runExclusive(async ({serverState}) => {
        if (snapshot.revision >= serverState.revision) {
          await persistServerState(
            createWorkState(snapshot),
            buildSnapshotWrite(snapshot),
          );
        }
      }),

    /** Resolves false when only a new snapshot can bring the state to `revision`. */
    storeChange: (
      fromRevision: number,
      revision: number,
      rows: ChangedRows | null,
    ) =>
      runExclusive(async ({serverState}) => {
        if (revision <= serverState.revision) {
          return true;
        }
        if (
          !rows ||
          !serverState.hasSnapshot ||
          fromRevision !== serverState.revision ||
          !canMergeChangedRows(serverState, rows)
        ) {
          return false;
        }
        await persistServerState(
          {...mergeChangedRows(serverState, rows), revision},
          buildChangeWrite(revision, rows),
        );
        return true;
      }),

    /** A full disk must not stop the outbox. A result that is not stored is asked for again after a restart, and the server replays it. */
    updateEntries: (entries: readonly OutboxEntry[]) =>
      runExclusive(state => {
        const transition = recordEntryUpdates(state, entries);
        return persistTransition(transition).catch(() =>
          store.setState(transition.state),
        );
      }),

    retryRejectedEntries: (subjectId: string | undefined) =>
      runExclusive(state => persistTransition(recordRetry(state, subjectId))),

    /** Refuses further changes, and resolves when the accepted ones are stored. */
    close() {
      isClosed = true;
      return runSerially(() => undefined);
    },
  };
}
