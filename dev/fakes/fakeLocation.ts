import type {
  Clock,
  Coordinates,
  LocationProvider,
  PositionFix,
} from '@/shared/platform';

export const FIX_INTERVAL_MS = 3000;
const DEFAULT_ACCURACY_METERS = 8;

export type FakePosition = Coordinates & {accuracyMeters?: number};

export interface FakeLocation extends LocationProvider {
  /** Reports `position` at once to an active watch. Null means no GPS signal. */
  setPosition(position: FakePosition | null): void;
  isWatching(): boolean;
  isTrackingInBackground(): boolean;
}

/** A watch gets its first fix from a zero-delay timer, then one every `FIX_INTERVAL_MS`. */
export function createFakeLocation(clock: Clock): FakeLocation {
  let position: FakePosition | null = {lat: 41.8781, lng: -87.6298};
  let activeListener: ((fix: PositionFix) => void) | null = null;
  let isTrackingInBackground = false;

  function reportFix() {
    if (position) {
      activeListener?.({
        accuracyMeters: DEFAULT_ACCURACY_METERS,
        ...position,
        timestampMs: clock.getTime().getTime(),
      });
    }
  }

  return {
    watchPosition(listener) {
      if (activeListener) {
        throw new Error('watchPosition was called while a watch is active');
      }
      activeListener = listener;
      let cancelTimer = clock.startTimer(function handleTimer() {
        cancelTimer = clock.startTimer(handleTimer, FIX_INTERVAL_MS);
        reportFix();
      }, 0);
      return () => {
        cancelTimer();
        activeListener = null;
      };
    },
    async startBackgroundTracking() {
      isTrackingInBackground = true;
    },
    async stopBackgroundTracking() {
      isTrackingInBackground = false;
    },
    setPosition(value) {
      position = value;
      reportFix();
    },
    isWatching: () => activeListener !== null,
    isTrackingInBackground: () => isTrackingInBackground,
  };
}
