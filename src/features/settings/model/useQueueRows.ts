import {useStore} from 'zustand';
import {
  isPending,
  isRejected,
  type OutboxEntry,
  type OutboxSubject,
} from '@/entities/outbox/model/outboxEntry';
import {
  findPdfRow,
  getRowTargetId,
  isReceipt,
  type PdfRow,
} from '@/entities/paperwork/model/pdfJobs';
import {usePdfWorkerState} from '@/entities/paperwork/model/PdfWorkerContext';
import {describeSubject} from '@/entities/work/model/findSubject';
import {useWorkStore} from '@/entities/work/model/WorkContext';
import type {WorkState} from '@/entities/work/model/workState';
import {
  describeOperation,
  type OperationDescription,
} from './describeOperation';

export interface QueueItem {
  id: string;
  description: OperationDescription;
  subject: OutboxSubject | null;
  createdAt: string;
  /** Null for a pending item. */
  rejection: {errorCode: string | null} | null;
}

export type QueueRow =
  | {type: 'heading'; id: 'rejected' | 'pending'}
  | ({type: 'item'; isFirst: boolean; isLast: boolean} & QueueItem);

function createEntryItem(entry: OutboxEntry): QueueItem {
  return {
    id: entry.item.id,
    description: describeOperation(entry.item),
    subject: entry.subject,
    createdAt: entry.createdAt,
    rejection: isRejected(entry) ? {errorCode: entry.lastError} : null,
  };
}

function createPdfItem(work: WorkState, row: PdfRow): QueueItem {
  return {
    id: row.id,
    description: {key: isReceipt(row) ? 'receipt' : 'pdf'},
    subject: describeSubject(work, getRowTargetId(row)),
    createdAt: row.created_at,
    rejection: null,
  };
}

function buildSection(
  id: 'rejected' | 'pending',
  items: QueueItem[],
): QueueRow[] {
  const rows = items.map((item, index): QueueRow => ({
    ...item,
    type: 'item',
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return rows.length > 0 ? [{type: 'heading', id}, ...rows] : [];
}

export function useQueueRows(): QueueRow[] {
  const {entries, work} = useStore(useWorkStore().store);
  const pendingPdfRows = usePdfWorkerState(
    state => state.pendingRowIds,
  ).flatMap(id => findPdfRow(work, id) ?? []);

  return [
    ...buildSection(
      'rejected',
      entries.filter(isRejected).map(createEntryItem),
    ),
    ...buildSection('pending', [
      ...entries.filter(isPending).map(createEntryItem),
      ...pendingPdfRows.map(row => createPdfItem(work, row)),
    ]),
  ];
}
