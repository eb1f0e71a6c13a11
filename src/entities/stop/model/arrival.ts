import type {Action} from '@/entities/work/model/action';
import {isStopClosed} from '@/entities/work/model/selectors';
import type {Stop} from '@/shared/api/types';
import {computeDistanceMeters} from '@/shared/lib/computeDistanceMeters';
import type {PositionFix} from '@/shared/platform';

const WARNING_DISTANCE_METERS = 500;

export function arriveAtStop(stopId: string): Action {
  return (state, {time, position}) => {
    const stop = state.stops.get(stopId);
    if (!stop || isStopClosed(stop) || stop.arrived_at !== null) {
      return {operations: []};
    }
    const payload = {
      id: stopId,
      status: 'arrived',
      arrived_at: time,
      arrival_lat: position?.lat ?? null,
      arrival_lng: position?.lng ?? null,
    } as const;
    return {operations: [{table: 'stop', op: 'update', payload}]};
  };
}

/** Returns the distance to `stop` when it is too far even at the edge of the fix's accuracy, and otherwise null. */
export function findWarningDistanceMeters(
  {lat, lng}: Stop,
  fix: PositionFix | null,
): number | null {
  if (fix === null || lat === null || lng === null) {
    return null;
  }
  const distanceMeters = computeDistanceMeters(fix, {lat, lng});
  return distanceMeters - fix.accuracyMeters > WARNING_DISTANCE_METERS
    ? distanceMeters
    : null;
}
