import pLimit from 'p-limit';
import {shallow} from 'zustand/vanilla/shallow';
import {createStore} from 'zustand/vanilla';
import type {FileRepository} from '@/entities/file/model/fileRepository';
import {isRejected} from '@/entities/outbox/model/outboxEntry';
import type {WorkState} from '@/entities/work/model/workState';
import type {WorkStore} from '@/entities/work/model/workStore';
import {ApiError} from '@/shared/api/errors';
import {createRetryLoop} from '@/shared/lib/retryLoop';
import {loadPrintContext, type PrintPlatform} from '@/shared/pdf/printContext';
import type {CorePlatform, Unsubscribe} from '@/shared/platform';
import {createRowPdf} from './createRowPdf';
import {
  attachPdf,
  canCreatePdf,
  findPdfRow,
  getPdfContentKey,
  listDepartedRows,
  listRowsWithoutPdf,
} from './pdfJobs';

interface PdfWorkerDependencies {
  platform: PrintPlatform & Pick<CorePlatform, 'clock' | 'files'>;
  work: WorkStore;
  fileRepository: FileRepository;
}

export interface PdfWorkerState {
  /** The documents and receipts whose PDF is still to be made, failed attempts included. */
  pendingRowIds: readonly string[];
  /** The running conversion, with its progress from 0 to 1. */
  active: {rowId: string; progress: number} | null;
}

export type PdfWorker = ReturnType<typeof startPdfWorker>;

/** The screen transition after Confirm ends before a conversion starts. */
export const START_DELAY_MS = 500;

/** True when a file is neither on this phone nor on the server, which no retry changes. */
export function isFileMissingError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 404;
}

/** Makes the PDFs that closed stops and orders lack, one at a time, for one signed-in driver. */
export function startPdfWorker({
  platform,
  work,
  fileRepository,
}: PdfWorkerDependencies) {
  const store = createStore<PdfWorkerState>(() => ({
    pendingRowIds: [],
    active: null,
  }));
  const runSerially = pLimit(1);
  const retryLoop = createRetryLoop(platform.clock, convertPendingRows);
  // By row id, the content whose conversion would loop: it was attached once, or its pages are gone.
  const settledContentKeys = new Map<string, string>();
  // By row id, the last state that held a row whose stop or order dispatch took away before it had a PDF.
  const departedStates = new Map<string, WorkState>();
  let cancelStart: Unsubscribe | null = null;
  let isStopped = false;

  function settleRow(rowId: string, contentKey: string) {
    settledContentKeys.set(rowId, contentKey);
    departedStates.delete(rowId);
    updatePendingRows();
  }

  async function convertRow(rowId: string): Promise<void> {
    const state = departedStates.get(rowId) ?? work.store.getState().work;
    const row = findPdfRow(state, rowId);
    if (isStopped || !row || !canCreatePdf(state, row)) {
      return;
    }
    const contentKey = getPdfContentKey(state, row);
    const onProgress = (progress: number) =>
      store.setState({active: {rowId, progress}});

    try {
      onProgress(0);
      const bytes = await createRowPdf(state, row, {
        ...(await loadPrintContext(platform)),
        files: platform.files,
        fileRepository,
        onProgress,
      });
      if (isStopped) {
        return;
      }
      const fileId = await fileRepository.saveBytes(bytes, 'application/pdf');
      const {operations} = await work.commit(attachPdf(state, row, fileId));
      if (operations.length === 0) {
        return await convertRow(rowId);
      }
      settleRow(rowId, contentKey);
    } catch (error) {
      if (isFileMissingError(error)) {
        settleRow(rowId, contentKey);
      }
      throw error;
    } finally {
      store.setState({active: null});
    }
  }

  const convertNow = (rowId: string) => runSerially(convertRow, rowId);

  async function convertPendingRows() {
    const errors: unknown[] = [];
    for (const rowId of store.getState().pendingRowIds) {
      await convertNow(rowId).catch(error => errors.push(error));
    }
    if (errors.length > 0) {
      throw new AggregateError(
        errors,
        `${errors.length} PDF conversions failed`,
      );
    }
  }

  function updatePendingRows() {
    const {work: state, entries} = work.store.getState();
    const rejectedRowIds = new Set(
      entries.filter(isRejected).map(entry => entry.item.payload.id),
    );
    // A rejection holds its row back by itself, until Retry.
    rejectedRowIds.forEach(id => settledContentKeys.delete(id));
    const currentRows = listRowsWithoutPdf(state).filter(
      row =>
        !rejectedRowIds.has(row.id) &&
        settledContentKeys.get(row.id) !== getPdfContentKey(state, row),
    );
    const pendingRowIds = [
      ...departedStates.keys(),
      ...currentRows.map(row => row.id),
    ];
    const previousRowIds = store.getState().pendingRowIds;
    if (shallow(pendingRowIds, previousRowIds)) {
      return;
    }
    store.setState({pendingRowIds});
    if (pendingRowIds.some(id => !previousRowIds.includes(id))) {
      cancelStart?.();
      cancelStart = platform.clock.startTimer(retryLoop.runNow, START_DELAY_MS);
    }
  }

  // Closing a stop or order always adds a receipt, so these two tables show every relevant change.
  const unsubscribe = work.store.subscribe(({work: next}, {work: previous}) => {
    if (
      next.documents !== previous.documents ||
      next.receipts !== previous.receipts
    ) {
      // A row that dispatch gives back is converted from the current state again.
      [...departedStates.keys()]
        .filter(id => findPdfRow(next, id))
        .forEach(id => departedStates.delete(id));
      listDepartedRows(previous, next).forEach(row =>
        departedStates.set(row.id, previous),
      );
      updatePendingRows();
    }
  });
  updatePendingRows();

  return {
    store,
    /** Converts one document or receipt after the running conversion, and rejects when that fails. */
    convertNow,
    /** Attempts every pending conversion without waiting for a backoff. It never rejects. */
    retryNow() {
      updatePendingRows();
      return retryLoop.runNow();
    },
    /** An unfinished conversion is discarded, and pending again at the next start. */
    stop() {
      isStopped = true;
      unsubscribe();
      cancelStart?.();
      retryLoop.stop();
    },
  };
}
