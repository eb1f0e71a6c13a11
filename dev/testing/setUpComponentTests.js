require('react-native-gesture-handler/jestSetup');
const {configure} = require('@testing-library/react-native');

// React Native loads its components on first render, which on a cold cache includes transforming them.
jest.setTimeout(120_000);
configure({asyncUtilTimeout: 60_000});

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
