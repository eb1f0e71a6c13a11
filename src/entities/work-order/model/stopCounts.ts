import {isStopClosed} from '@/entities/work/model/selectors';
import type {Stop} from '@/shared/api/types';

export interface StopCounts {
  total: number;
  open: number;
  completed: number;
  partial: number;
  refused: number;
  /** Completed deliveries only. */
  delivered: number;
}

export function countStops(stops: readonly Stop[]): StopCounts {
  const countWhere = (predicate: (stop: Stop) => boolean) =>
    stops.filter(predicate).length;

  return {
    total: stops.length,
    open: countWhere(stop => !isStopClosed(stop)),
    completed: countWhere(stop => stop.status === 'completed'),
    partial: countWhere(stop => stop.status === 'partial'),
    refused: countWhere(stop => stop.status === 'refused'),
    delivered: countWhere(
      stop => stop.status === 'completed' && stop.kind === 'delivery',
    ),
  };
}
