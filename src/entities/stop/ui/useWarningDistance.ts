import {useLocation} from '@/entities/location/model/LocationContext';
import type {Stop} from '@/shared/api/types';
import {useFormatter} from '@/shared/format';
import {findWarningDistanceMeters} from '../model/arrival';

/** Returns the formatted distance while the driver is too far from `stop`, and otherwise null. */
export function useWarningDistance(stop: Stop): string | null {
  const {formatDistance} = useFormatter();

  return useLocation(({lastFix}) => {
    const distanceMeters = findWarningDistanceMeters(stop, lastFix);
    return distanceMeters === null ? null : formatDistance(distanceMeters);
  });
}
