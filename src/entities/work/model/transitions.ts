import {v4 as createUuid} from 'uuid';
import {
  isRejected,
  type OutboxEntry,
} from '@/entities/outbox/model/outboxEntry';
import {
  buildEntryDelete,
  buildEntryInsert,
  buildEntryUpdate,
} from '@/entities/outbox/model/outboxRepository';
import type {OutboxOperation, PaperworkDoc} from '@/shared/api/types';
import type {SqlStatement} from '@/shared/platform';
import {type ActionResult, createDocumentInsert} from './action';
import {applyOutboxItems} from './applyOutboxItem';
import {buildDraftDelete, buildDraftWrite} from './draftRepository';
import {findSubject} from './findSubject';
import {reuseUnchangedRows} from './reuseUnchangedRows';
import {isTargetOpen} from './selectors';
import {putDocument, removeDocument} from './stateMutations';
import {getDocumentTargetId, produce, type WorkState} from './workState';

export interface StoredWork {
  /** The last snapshot, with live updates merged. */
  serverState: WorkState;
  /** In enqueue order. */
  entries: readonly OutboxEntry[];
  /** A draft exists only while its stop or packing order is open. */
  drafts: readonly PaperworkDoc[];
}

export interface WorkStoreState extends StoredWork {
  /** What screens show: `serverState`, then the entries that it lacks, then the drafts. */
  work: WorkState;
}

/** The next state, and the statements that must commit before anyone sees it. */
export interface Transition {
  state: WorkStoreState;
  statements: SqlStatement[];
}

export function deriveWork({
  serverState,
  entries,
  drafts,
}: StoredWork): WorkState {
  const overlay = entries
    .filter(entry => !isRejected(entry))
    .map(entry => entry.item);
  return produce(applyOutboxItems(serverState, overlay), work => {
    drafts.forEach(draft => putDocument(work, draft));
  });
}

function rebuildState(
  previous: WorkStoreState,
  changes: Partial<StoredWork>,
): WorkStoreState {
  const storedWork = {...previous, ...changes};
  return {
    ...storedWork,
    work: reuseUnchangedRows(previous.work, deriveWork(storedWork)),
  };
}

function createEntry(
  work: WorkState,
  operation: OutboxOperation,
  time: string,
): OutboxEntry {
  const subject = findSubject(work, operation);
  return {
    // A row that has left the state was last seen before its removal. Revision 0
    // tells the server so, and it records a conflict instead of rejecting the item.
    item: {
      ...operation,
      id: createUuid(),
      base_revision: subject ? work.revision : 0,
    },
    driverId: work.driver.id,
    subject,
    createdAt: time,
    status: 'pending',
    acknowledgedRevision: null,
    attempts: 0,
    lastError: null,
  };
}

function listEndedDrafts(work: WorkState, drafts: readonly PaperworkDoc[]) {
  return drafts.filter(
    draft => !isTargetOpen(work, getDocumentTargetId(draft)),
  );
}

function mergeDrafts(
  drafts: readonly PaperworkDoc[],
  result: ActionResult,
): PaperworkDoc[] {
  const draftsById = new Map(
    [...drafts, ...(result.savedDrafts ?? [])].map(draft => [draft.id, draft]),
  );
  result.deletedDraftIds?.forEach(id => draftsById.delete(id));
  result.operations
    .filter(
      operation =>
        operation.table === 'paperwork_doc' && operation.op === 'insert',
    )
    .forEach(operation => draftsById.delete(operation.payload.id));
  return [...draftsById.values()];
}

export function recordAction(
  state: WorkStoreState,
  result: ActionResult,
  time: string,
): Transition {
  const mergedDrafts = mergeDrafts(state.drafts, result);
  const endedDrafts =
    mergedDrafts.length > 0
      ? listEndedDrafts(
          applyOutboxItems(state.work, result.operations),
          mergedDrafts,
        )
      : [];
  const drafts = mergedDrafts.filter(draft => !endedDrafts.includes(draft));
  const removedDrafts = state.drafts.filter(
    draft => !drafts.some(({id}) => id === draft.id),
  );
  const savedDrafts = drafts.filter(draft => !state.drafts.includes(draft));

  // Documents go first: the server accepts a completed stop only with its paperwork.
  const operations = [
    ...endedDrafts.map(createDocumentInsert),
    ...result.operations,
  ];
  const newEntries = operations.map(operation =>
    createEntry(state.work, operation, time),
  );
  const workWithDrafts = produce(state.work, work => {
    removedDrafts.forEach(draft => removeDocument(work, draft));
    savedDrafts.forEach(draft => putDocument(work, draft));
  });
  return {
    state: {
      ...state,
      drafts,
      entries: [...state.entries, ...newEntries],
      work: applyOutboxItems(workWithDrafts, operations),
    },
    statements: [
      ...removedDrafts.map(draft => buildDraftDelete(draft.id)),
      ...savedDrafts.map(buildDraftWrite),
      ...newEntries.map(buildEntryInsert),
    ],
  };
}

/** Drops the acknowledged entries whose effect `serverState` holds. */
function pruneEntries(entries: readonly OutboxEntry[], serverState: WorkState) {
  const isInServerState = (entry: OutboxEntry) =>
    entry.acknowledgedRevision !== null &&
    entry.acknowledgedRevision <= serverState.revision;
  return {
    entries: entries.filter(entry => !isInServerState(entry)),
    statements: entries.filter(isInServerState).map(buildEntryDelete),
  };
}

export function recordServerState(
  state: WorkStoreState,
  serverState: WorkState,
  time: string,
): Transition {
  const pruned = pruneEntries(state.entries, serverState);
  const endedDrafts = listEndedDrafts(serverState, state.drafts);
  const draftEntries = endedDrafts.map(draft =>
    createEntry(state.work, createDocumentInsert(draft), time),
  );
  return {
    state: rebuildState(state, {
      serverState,
      entries: [...pruned.entries, ...draftEntries],
      drafts: state.drafts.filter(draft => !endedDrafts.includes(draft)),
    }),
    statements: [
      ...pruned.statements,
      ...endedDrafts.map(draft => buildDraftDelete(draft.id)),
      ...draftEntries.map(buildEntryInsert),
    ],
  };
}

export function recordEntryUpdates(
  state: WorkStoreState,
  updatedEntries: readonly OutboxEntry[],
): Transition {
  const updatesById = new Map(
    updatedEntries.map(entry => [entry.item.id, entry]),
  );
  const {entries, statements} = pruneEntries(
    state.entries.map(entry => updatesById.get(entry.item.id) ?? entry),
    state.serverState,
  );
  const hasOverlayChanged =
    statements.length > 0 || updatedEntries.some(isRejected);
  return {
    state: hasOverlayChanged
      ? rebuildState(state, {entries})
      : {...state, entries},
    statements: [...updatedEntries.map(buildEntryUpdate), ...statements],
  };
}

/** Sending it again cannot succeed. Without its entry, the PDF is made again. */
function isMissingPdf({item, lastError}: OutboxEntry): boolean {
  return item.op === 'update' && lastError === 'file_missing';
}

/** Enqueues one subject's rejected entries again. They get new ids, because the server replays the result of a known id. */
export function recordRetry(
  state: WorkStoreState,
  subjectId: string | undefined,
): Transition {
  const isRetried = (entry: OutboxEntry) =>
    isRejected(entry) && entry.subject?.id === subjectId;
  const rejectedEntries = state.entries.filter(isRetried);
  const newEntries = rejectedEntries
    .filter(entry => !isMissingPdf(entry))
    .map((entry): OutboxEntry => ({
      ...entry,
      item: {...entry.item, id: createUuid()},
      status: 'pending',
      attempts: 0,
      lastError: null,
    }));
  return {
    state: rebuildState(state, {
      entries: [
        ...state.entries.filter(entry => !isRetried(entry)),
        ...newEntries,
      ],
    }),
    statements: [
      ...rejectedEntries.map(buildEntryDelete),
      ...newEntries.map(buildEntryInsert),
    ],
  };
}
