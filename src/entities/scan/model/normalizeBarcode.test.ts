import fc from 'fast-check';
import {normalizeBarcode} from './normalizeBarcode';

test.each([
  ['surrounding spaces and lowercase', '  pkg-1 ', 'PKG-1'],
  ['wedge scanner control characters', '\u0002pkg-1\r\n', 'PKG-1'],
  ['a pasted byte order mark', '\ufeffPKG-\u200b1\u00a0', 'PKG-1'],
  ['an unpaired surrogate', 'PKG-1\ud83d', 'PKG-1'],
  ['a Code 128 symbology prefix', ']C1PKG-1', 'PKG-1'],
  ['a Data Matrix prefix after a control character', '\u0002]d2A1', 'A1'],
  ['a dotted i in any locale', 'tin-1', 'TIN-1'],
  ['leading zeros', '00123', '00123'],
  ['an inner space', 'box 12', 'BOX 12'],
])('normalizes a code with %s', (_name, rawCode, expected) => {
  expect(normalizeBarcode(rawCode)).toBe(expected);
});

test('normalization is idempotent', () => {
  const fragment = fc.oneof(
    fc.string({unit: 'binary', maxLength: 3}),
    fc.constantFrom(']C1', ']d2', ']', ' ', '\u001d', '\r\n', 'ß'),
  );
  fc.assert(
    fc.property(fc.array(fragment), fragments => {
      const code = normalizeBarcode(fragments.join(''));
      expect(normalizeBarcode(code)).toBe(code);
    }),
    {seed: 1, numRuns: 500},
  );
});
