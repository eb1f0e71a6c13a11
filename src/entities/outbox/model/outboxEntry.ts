import type {
  OutboxItem,
  OutboxOperation,
  PaperworkDoc,
} from '@/shared/api/types';

/** The stop or order that an entry concerns, recorded at the tap because dispatch may remove the row. */
export type OutboxSubject =
  | {type: 'stop'; id: string; seq: number; name: string}
  | {type: 'order'; id: string; name: string};

export interface OutboxEntry {
  item: OutboxItem;
  driverId: string;
  subject: OutboxSubject | null;
  createdAt: string;
  /** An `acknowledged` entry stays displayed until a snapshot of `acknowledgedRevision` is stored. */
  status: 'pending' | 'acknowledged' | 'rejected';
  acknowledgedRevision: number | null;
  attempts: number;
  /** The server's error code for a rejected entry, or the last transport failure of a pending one. */
  lastError: string | null;
}

export function isPending(entry: OutboxEntry): boolean {
  return entry.status === 'pending';
}

export function isRejected(entry: OutboxEntry): boolean {
  return entry.status === 'rejected';
}

export function listDocumentFileIds(document: PaperworkDoc): string[] {
  return [
    ...document.page_paths,
    document.signature_path,
    document.pdf_path,
  ].filter(id => id !== null);
}

export function listOperationFileIds(operation: OutboxOperation): string[] {
  if (
    operation.table !== 'paperwork_doc' &&
    operation.table !== 'piece_receipt'
  ) {
    return [];
  }
  return operation.op === 'insert'
    ? listDocumentFileIds(operation.payload)
    : [operation.payload.pdf_path];
}
