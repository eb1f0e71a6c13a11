import {MAX_NOTE_LENGTH, MIN_REASON_LENGTH} from '@/shared/api/limits';

// PostgreSQL stores neither NUL nor an unpaired surrogate, which a cut emoji leaves behind.
const UNSTORABLE_CHARACTERS = /[\0\p{Cs}]/gu;

export function normalizeUserText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '').trim();
}

/** The server measures every text limit in code points. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

function hasValidLength(text: string, minLength: number): boolean {
  const length = countCodePoints(normalizeUserText(text));
  return length >= minLength && length <= MAX_NOTE_LENGTH;
}

export function isValidReason(reason: string): boolean {
  return hasValidLength(reason, MIN_REASON_LENGTH);
}

export function isValidNote(note: string): boolean {
  return hasValidLength(note, 1);
}
