import {findSignerNameError} from './signerName';

test.each([
  ['', 'nameRequired'],
  [' \u00a0\u200b\0', 'nameRequired'],
  ['李', null],
  ['😀'.repeat(200), null],
  ['a'.repeat(201), 'nameTooLong'],
])('the signer name %j yields %s', (name, expectedError) => {
  expect(findSignerNameError(name)).toBe(expectedError);
});
