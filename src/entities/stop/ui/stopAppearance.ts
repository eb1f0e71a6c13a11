import type {StopKind, StopStatus} from '@/shared/api/types';
import type {StatusAppearance} from '@/shared/ui';

/** `next` is the pending stop that the next-stop card shows. */
export type DisplayedStopStatus = StopStatus | 'next';

export const STOP_STATUS_APPEARANCE: Record<
  DisplayedStopStatus,
  StatusAppearance
> = {
  pending: {icon: 'clock-outline', tone: 'neutral'},
  next: {icon: 'arrow-right-circle', tone: 'info'},
  held: {icon: 'lock', tone: 'warning'},
  arrived: {icon: 'map-marker-check', tone: 'info'},
  completed: {icon: 'check-circle', tone: 'success'},
  partial: {icon: 'circle-half-full', tone: 'warning'},
  refused: {icon: 'close-circle', tone: 'danger'},
};

export const STOP_KIND_APPEARANCE: Record<StopKind, StatusAppearance> = {
  pickup: {icon: 'arrow-up-bold-circle', tone: 'info'},
  delivery: {icon: 'map-marker-down', tone: 'accent'},
};
