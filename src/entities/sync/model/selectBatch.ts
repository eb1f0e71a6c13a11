import {
  isPending,
  listOperationFileIds,
  type OutboxEntry,
} from '@/entities/outbox/model/outboxEntry';
import {
  MAX_OUTBOX_BATCH_BYTES,
  MAX_OUTBOX_BATCH_ITEMS,
} from '@/shared/api/limits';

/** On a weak link, outcomes reach dispatch between uploads instead of after a whole day's files. */
const MAX_BATCH_FILES = 16;
/** The most that one UTF-16 code unit takes in UTF-8. */
const MAX_BYTES_PER_CODE_UNIT = 3;

/** Selects the oldest pending entries that fit one request, and at least one. */
export function selectBatch(entries: readonly OutboxEntry[]): OutboxEntry[] {
  const batch: OutboxEntry[] = [];
  let byteCount = 0;
  let fileCount = 0;
  for (const entry of entries
    .filter(isPending)
    .slice(0, MAX_OUTBOX_BATCH_ITEMS)) {
    byteCount += JSON.stringify(entry.item).length * MAX_BYTES_PER_CODE_UNIT;
    fileCount += listOperationFileIds(entry.item).length;
    if (
      batch.length > 0 &&
      (byteCount > MAX_OUTBOX_BATCH_BYTES || fileCount > MAX_BATCH_FILES)
    ) {
      break;
    }
    batch.push(entry);
  }
  return batch;
}
