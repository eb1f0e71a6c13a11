import {TEST_PASSWORD} from '../dev/seed/accounts';
import {findDevelopmentContent} from './findDevelopmentContent';

test.each([
  'dev/fakes/fakeClock.ts',
  'node_modules/react-native-web/dist/index.js',
  'node_modules/library/node_modules/react-native-web/index.js',
])('reports the module %s', modulePath => {
  expect(findDevelopmentContent('', [modulePath])).toEqual([
    `module ${modulePath}`,
  ]);
});

test('reports a test password', () => {
  expect(findDevelopmentContent(`password:"${TEST_PASSWORD}"`, [])).toEqual([
    `test login value "${TEST_PASSWORD}"`,
  ]);
});

test('accepts app code and a library directory named dev', () => {
  const modulePaths = ['src/app/App.tsx', 'node_modules/library/dev/index.js'];

  expect(findDevelopmentContent('password:""', modulePaths)).toEqual([]);
});
