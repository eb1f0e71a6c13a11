import * as en from './en';
import * as es from './es';
import {resolveLanguage} from './language';

test.each([
  ['system', ['fr-CA', 'es-MX', 'en-US'], 'es'],
  ['system', ['fr-CA'], 'en'],
  ['en', ['es-MX'], 'en'],
])(
  'resolves the preference %s on a %j device to %s',
  (preference, tags, expected) => {
    expect(resolveLanguage(preference, tags)).toBe(expected);
  },
);

function listPlaceholders(resource) {
  return typeof resource === 'string'
    ? [...new Set(resource.match(/{{.+?}}/g))].sort()
    : Object.fromEntries(
        Object.entries(resource).map(([key, value]) => [
          key,
          listPlaceholders(value),
        ]),
      );
}

test('has the same keys and placeholders in Spanish as in English', () => {
  expect(listPlaceholders(es)).toEqual(listPlaceholders(en));
});
