const { View } = require('react-native');
const { TEST_NOW_MS } = require('./builders/sessions');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// LegendList ignores presses until it has measured its rows, and the preset's measure does nothing.
View.prototype.measure = (onMeasured) => onMeasured(0, 0, 390, 60, 0, 0);

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_NOW_MS });
});
