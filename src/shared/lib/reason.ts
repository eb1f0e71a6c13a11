import {MAX_NOTE_LENGTH, MIN_REASON_LENGTH} from '@/shared/api/limits';

/** Combines a chosen preset and typed details: "Damaged: wet carton". */
export function composeReason(preset: string | null, details: string): string {
  return [preset, details.trim()].filter(Boolean).join(': ');
}

/** Lengths count code points, as on the server. */
export function validateReason(reason: string): 'required' | 'tooLong' | null {
  const length = [...reason.trim()].length;
  if (length < MIN_REASON_LENGTH) {
    return 'required';
  }
  return length > MAX_NOTE_LENGTH ? 'tooLong' : null;
}
