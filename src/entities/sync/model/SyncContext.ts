import {useStore} from 'zustand';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {SyncEngine} from './syncEngine';
import type {SyncStatus} from './syncStatus';

export const [SyncProvider, useSyncEngine] =
  createRequiredContext<SyncEngine>('SyncProvider');

export function useSync<Value>(selector: (status: SyncStatus) => Value): Value {
  return useStore(useSyncEngine().statusStore, selector);
}
