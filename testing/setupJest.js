const { TEST_NOW_MS } = require('./builders/sessions');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_NOW_MS });
});
