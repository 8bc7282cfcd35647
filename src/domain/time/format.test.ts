/**
 * @jest-environment ./testing/timeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "Asia/Kolkata"}
 */
import { formatDuration, formatRelativeDay } from './format';

test.each([
  [90 * 60_000, '90:00'],
  [59_001, '1:00'],
  [1, '0:01'],
  [0, '0:00'],
])('in Asia/Kolkata, %d ms reads %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  ['2027-01-09T18:29:00.000Z', 'Today'],
  ['2027-01-09T18:30:00.000Z', 'Tomorrow'],
  ['2027-01-08T12:00:00.000Z', 'Yesterday'],
  ['2027-01-01T12:00:00.000Z', '1 Jan'],
])('on 9 January in Asia/Kolkata, %s reads %s', (timestamp, expected) => {
  expect(formatRelativeDay(timestamp, Date.parse('2027-01-09T12:00Z'))).toBe(expected);
});
