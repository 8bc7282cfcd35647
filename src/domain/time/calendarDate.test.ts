/**
 * @jest-environment ./testing/timeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "America/Los_Angeles"}
 */
import { countDaysUntil, parseCalendarDate, toCalendarDate } from './calendarDate';

test('a calendar date starts at local midnight', () => {
  expect(parseCalendarDate('2027-02-01').toISOString()).toBe('2027-02-01T08:00:00.000Z');
});

test('an evening belongs to its local day, not to the next day in UTC', () => {
  expect(toCalendarDate(Date.parse('2027-02-02T07:59Z'))).toBe('2027-02-01');
});

test.each([
  ['2027-03-13T23:59:59', 2],
  ['2027-03-14T00:00:00', 1],
  ['2027-03-14T23:59:59', 1],
  ['2027-03-15T00:00:00', 0],
  ['2027-03-16T00:00:00', -1],
])('across a 23-hour day, %s is %d days before 15 March', (localTime, expected) => {
  expect(countDaysUntil('2027-03-15', Date.parse(localTime))).toBe(expected);
});
