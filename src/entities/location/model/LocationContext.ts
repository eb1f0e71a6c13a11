import {useEffect, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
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

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Keeps a recent fix available while the calling screen is mounted. Only a run may track in the background. */
export function usePositionWatch(): void {
  const tracker = useLocationTracker();
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  useEffect(
    () => (isInBackground ? undefined : tracker.holdWatch()),
    [tracker, isInBackground],
  );
}
