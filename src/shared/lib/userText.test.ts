import {MAX_NOTE_LENGTH} from '@/shared/api/limits';
import {isValidReason, normalizeUserText} from './userText';

test.each([
  ['empty', '', false],
  ['two characters and padding', '  no \n', false],
  ['two emoji', '📦📦', false],
  ['three characters', 'Wet', true],
  ['emoji up to the limit', '📦'.repeat(MAX_NOTE_LENGTH), true],
  ['past the limit', 'x'.repeat(MAX_NOTE_LENGTH + 1), false],
])('validates a reason that is %s', (_name, reason, expected) => {
  expect(isValidReason(reason)).toBe(expected);
});

test('removes NUL and a cut emoji but keeps whole emoji and line breaks', () => {
  expect(normalizeUserText(' Wet\u0000 📦\nbox\ud83d')).toBe('Wet 📦\nbox');
});
