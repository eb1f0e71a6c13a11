import {useMemo} from 'react';
import {useStore} from 'zustand';
import {
  isPending,
  type OutboxEntry,
  type OutboxSubject,
} from '@/entities/outbox/model/outboxEntry';
import {useWorkStore} from '@/entities/work/model/WorkContext';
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
    rejection:
      entry.status === 'rejected' ? {errorCode: entry.lastError} : null,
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
  const entries = useStore(useWorkStore().store, state => state.entries);

  return useMemo(
    () => [
      ...buildSection(
        'rejected',
        entries
          .filter(entry => entry.status === 'rejected')
          .map(createEntryItem),
      ),
      ...buildSection(
        'pending',
        entries.filter(isPending).map(createEntryItem),
      ),
    ],
    [entries],
  );
}
