import { addDays } from 'date-fns/addDays';
import { toCalendarDate } from '../../src/domain/time/calendarDate';
import type { AppDriver } from './AppDriver';

/** Starts and ends on Home. */
export async function setExamDate(app: AppDriver, daysLeft: number) {
  const nowMs = await app.page.evaluate(() => Date.now());
  await app.tapButton('Settings');
  await app.tapButton(/^Exam date/);
  await app.page.getByLabel('Date', { exact: true }).fill(toCalendarDate(addDays(nowMs, daysLeft)));
  await app.tapButton('Save');
  await app.tapButton('Back');
}
