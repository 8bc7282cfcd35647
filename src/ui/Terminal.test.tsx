import { render, screen } from '@testing-library/react-native';
import { parseTranscript, Terminal } from './Terminal';

test('a line keeps its view when earlier lines are dropped', () => {
  render(<Terminal lines={parseTranscript('first\nsecond')} />);
  const secondLine = screen.getByText('second');

  screen.rerender(<Terminal lines={parseTranscript('second\nthird')} droppedLineCount={1} />);

  expect(screen.getByText('second') === secondLine).toBe(true);
});
