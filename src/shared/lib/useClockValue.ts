import {useCallback, useSyncExternalStore} from 'react';
import {usePlatform} from '@/shared/platform/PlatformContext';

const TICK_INTERVAL_MS = 1000;

/** Evaluates `selectValue` every second, and re-renders the caller only when its result changes. */
export function useClockValue<Value extends string | number | boolean | null>(
  selectValue: (now: Date) => Value,
): Value {
  const {clock} = usePlatform();

  const subscribeToTicks = useCallback(
    (onTick: () => void) => {
      let cancelTimer = clock.startTimer(handleTick, TICK_INTERVAL_MS);
      function handleTick() {
        cancelTimer = clock.startTimer(handleTick, TICK_INTERVAL_MS);
        onTick();
      }
      return () => cancelTimer();
    },
    [clock],
  );

  return useSyncExternalStore(subscribeToTicks, () =>
    selectValue(clock.getTime()),
  );
}
