import {MAX_NAME_LENGTH} from '@/shared/api/limits';
import {countCodePoints, normalizeUserText} from '@/shared/lib/userText';

// White space, control and zero-width characters alone look like an empty field.
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cc}\p{Cf}]/u;

export function findSignerNameError(
  text: string,
): 'nameRequired' | 'nameTooLong' | null {
  const name = normalizeUserText(text);
  if (!VISIBLE_CHARACTER_PATTERN.test(name)) {
    return 'nameRequired';
  }
  return countCodePoints(name) > MAX_NAME_LENGTH ? 'nameTooLong' : null;
}
