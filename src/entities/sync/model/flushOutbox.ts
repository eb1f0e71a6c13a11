import pLimit from 'p-limit';
import type {FileRepository} from '@/entities/file/model/fileRepository';
import {
  isPending,
  listOperationFileIds,
  type OutboxEntry,
} from '@/entities/outbox/model/outboxEntry';
import type {WorkStore} from '@/entities/work/model/workStore';
import type {DriverApi} from '@/shared/api/driverApi';
import {isPermanentFailure} from '@/shared/api/errors';
import type {OutboxResponse} from '@/shared/api/types';
import {omitFailedFiles} from './omitFailedFiles';
import {selectBatch} from './selectBatch';

const UPLOAD_CONCURRENCY = 3;

interface FlushDependencies {
  work: WorkStore;
  fileRepository: FileRepository;
  api: DriverApi;
  onUploadingChange(fileIds: readonly string[]): void;
}

/** Resolves the ids of the files that can never be uploaded. */
async function uploadFiles(
  {fileRepository, onUploadingChange}: FlushDependencies,
  batch: OutboxEntry[],
): Promise<Set<string>> {
  const fileIds = [
    ...new Set(batch.flatMap(entry => listOperationFileIds(entry.item))),
  ];
  const failedFileIds = new Set<string>();
  const errors: unknown[] = [];
  onUploadingChange(fileIds);
  // Every started upload ends before this function does, so a retry never overlaps one.
  await pLimit(UPLOAD_CONCURRENCY).map(fileIds, async id => {
    try {
      if (errors.length === 0 && !(await fileRepository.uploadFile(id))) {
        failedFileIds.add(id);
      }
    } catch (error) {
      errors.push(error);
    }
  });
  if (errors.length > 0) {
    throw errors[0];
  }
  return failedFileIds;
}

function applyResults(
  batch: OutboxEntry[],
  {revision, results}: OutboxResponse,
): OutboxEntry[] {
  return batch.map((entry, index) => {
    const result = results[index];
    return result?.status === 'rejected'
      ? {...entry, status: 'rejected', lastError: result.error_code}
      : {
          ...entry,
          status: 'acknowledged',
          acknowledgedRevision: revision,
          lastError: null,
        };
  });
}

async function sendBatch(
  dependencies: FlushDependencies,
  batch: OutboxEntry[],
  failedFileIds: Set<string>,
): Promise<void> {
  const {api, work} = dependencies;
  try {
    const response = await api.postOutbox(
      batch.map(entry => omitFailedFiles(entry.item, failedFileIds)),
    );
    await work.updateEntries(applyResults(batch, response));
  } catch (error) {
    if (!isPermanentFailure(error)) {
      throw error;
    }
    if (batch.length === 1) {
      await work.updateEntries(
        batch.map(entry => ({
          ...entry,
          status: 'rejected',
          lastError: error.body.error_code,
        })),
      );
      return;
    }
    for (const entry of batch) {
      await sendBatch(dependencies, [entry], failedFileIds);
    }
  }
}

async function recordFailedAttempt(work: WorkStore, error: unknown) {
  const entry = work.store.getState().entries.find(isPending);
  if (entry) {
    await work.updateEntries([
      {...entry, attempts: entry.attempts + 1, lastError: String(error)},
    ]);
  }
}

/** Sends every pending entry in order, each after its files. Rejects at the first transient failure. */
export async function flushOutbox(
  dependencies: FlushDependencies,
): Promise<void> {
  const {work, onUploadingChange} = dependencies;
  try {
    while (work.store.getState().entries.some(isPending)) {
      const batch = selectBatch(work.store.getState().entries);
      await sendBatch(
        dependencies,
        batch,
        await uploadFiles(dependencies, batch),
      );
    }
  } catch (error) {
    await recordFailedAttempt(work, error);
    throw error;
  } finally {
    onUploadingChange([]);
  }
}
