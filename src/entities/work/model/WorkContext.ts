import {useStore} from 'zustand';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {WorkState} from './workState';
import type {WorkStore} from './workStore';

export const [WorkProvider, useWorkStore] =
  createRequiredContext<WorkStore>('WorkProvider');

/** `selector` must return a stable value: a row, an index entry, a primitive, or a `useShallow` result. */
export function useWork<Value>(selector: (state: WorkState) => Value): Value {
  return useStore(useWorkStore().store, state => selector(state.work));
}
