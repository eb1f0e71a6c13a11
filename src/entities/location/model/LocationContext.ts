import {useEffect} from 'react';
import {useStore} from 'zustand';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {LocationStatus, LocationTracker} from './locationTracker';

export const [LocationTrackerProvider, useLocationTracker] =
  createRequiredContext<LocationTracker>('LocationTrackerProvider');

export function useLocation<Value>(
  selector: (status: LocationStatus) => Value,
): Value {
  return useStore(useLocationTracker().statusStore, selector);
}

/** Keeps a recent fix at hand while the calling screen is mounted. */
export function usePositionWatch(): void {
  const tracker = useLocationTracker();
  useEffect(() => tracker.holdWatch(), [tracker]);
}
