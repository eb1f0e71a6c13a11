import type {Stop} from '@/shared/api/types';

/** Dispatch may leave the name null or blank; the address is the fallback. */
export function getStopTitle(stop: Pick<Stop, 'name' | 'address'>): string {
  return stop.name?.trim() || stop.address;
}
