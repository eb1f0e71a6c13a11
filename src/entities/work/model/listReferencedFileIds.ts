import {
  listDocumentFileIds,
  listOperationFileIds,
} from '@/entities/outbox/model/outboxEntry';
import type {StoredWork} from './transitions';

export function listReferencedFileIds({
  serverState,
  entries,
  drafts,
}: StoredWork): Set<string> {
  return new Set([
    ...[...serverState.documents.values(), ...drafts].flatMap(
      listDocumentFileIds,
    ),
    ...[...serverState.receipts.values()].flatMap(
      receipt => receipt.pdf_path ?? [],
    ),
    ...entries.flatMap(entry => listOperationFileIds(entry.item)),
  ]);
}
