import {ORGANIZATIONS, TEST_PASSWORD} from '../dev/seed/accounts';

const DEVELOPMENT_MODULE_PATTERN =
  /^(dev|e2e|bench)\/|(^|\/)node_modules\/react-native-web\//;

// Usernames are left out, because some are ordinary words.
const TEST_LOGIN_VALUES = [
  TEST_PASSWORD,
  ...ORGANIZATIONS.map(organization => organization.code),
];

/** Describes each item that a release bundle must not contain. `modulePaths` are relative to the project root. */
export function findDevelopmentContent(
  bundleCode: string,
  modulePaths: string[],
): string[] {
  return [
    ...modulePaths
      .filter(modulePath => DEVELOPMENT_MODULE_PATTERN.test(modulePath))
      .map(modulePath => `module ${modulePath}`),
    ...TEST_LOGIN_VALUES.filter(value =>
      new RegExp(`\\b${value}\\b`).test(bundleCode),
    ).map(value => `test login value "${value}"`),
  ];
}
