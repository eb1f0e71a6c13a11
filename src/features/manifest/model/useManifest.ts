import {useState} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {useSync} from '@/entities/sync/model/SyncContext';
import {useSnapshotRefresh} from '@/entities/sync/model/useSnapshotRefresh';
import {useWork} from '@/entities/work/model/WorkContext';
import type {WorkOrder, WorkOrderKind} from '@/shared/api/types';
import {useToday} from '@/shared/lib/useToday';
import {listVisibleWorkOrders} from './listVisibleWorkOrders';

export type KindFilter = WorkOrderKind | 'all';

export interface ManifestItem {
  workOrder: WorkOrder;
  /** Set on the first work order of each day, when the list holds a day other than today. */
  headingDate: string | null;
}

export function filterByKind(
  workOrders: WorkOrder[],
  filter: KindFilter,
): WorkOrder[] {
  return workOrders.filter(({kind}) => filter === 'all' || kind === filter);
}

export function useManifest() {
  const today = useToday();
  const isOffline = useSync(sync => sync.isOffline);
  const hasSnapshot = useWork(state => state.hasSnapshot);
  const manifests = useWork(state => state.manifests);
  const workOrders = useWork(
    useShallow(state => listVisibleWorkOrders(state, today)),
  );
  const [filter, setFilter] = useState<KindFilter>('all');
  const {isRefreshing, refreshSnapshot} = useSnapshotRefresh();

  const matches = filterByKind(workOrders, filter);
  const dates = matches.map(
    workOrder => manifests.get(workOrder.manifest_id)?.date ?? today,
  );
  const hasOtherDays = dates.some(date => date !== today);
  const items = matches.map((workOrder, index): ManifestItem => ({
    workOrder,
    headingDate:
      hasOtherDays && dates[index] !== dates[index - 1]
        ? (dates[index] ?? null)
        : null,
  }));

  return {
    today,
    isOffline,
    hasSnapshot,
    workOrders,
    items,
    filter,
    setFilter,
    isRefreshing,
    refreshSnapshot,
  };
}
