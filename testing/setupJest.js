const { ScrollView, View } = require('react-native');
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

// Reanimated's useScrollOffset needs a view tag, and the preset's scroll view has none.
ScrollView.prototype.getScrollableNode = () => 1;

// React captures a stack trace for every element, and Jest raises V8's limit from 10 to 100.
Error.stackTraceLimit = 10;

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_NOW_MS });
});
