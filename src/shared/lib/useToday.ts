import {formatLocalDate} from '@/shared/format/createFormatter';
import {useClockValue} from './useClockValue';

/** Returns the phone's YYYY-MM-DD date, and re-renders the caller at midnight. */
export function useToday(): string {
  return useClockValue(formatLocalDate);
}
