import moment from 'moment-timezone';
import { TEST_COMPANY } from '../testLogins';

const HALF_HOUR_MIN = 30;

/** Returns the ISO time of `clockTime` ("09:30") in the company's zone, `dayOffset` days from today. */
export function getTimeOnDay(dayOffset: number, clockTime: string): string {
  const day = moment
    .tz(TEST_COMPANY.timeZone)
    .add(dayOffset, 'days')
    .format('YYYY-MM-DD');
  return moment.tz(`${day} ${clockTime}`, TEST_COMPANY.timeZone).toISOString();
}

/** Returns the ISO time `hourOffset` hours from the start of the current half hour. */
export function getTimeFromNow(hourOffset: number): string {
  const now = moment.utc().startOf('minute');
  return now
    .subtract(now.minutes() % HALF_HOUR_MIN, 'minutes')
    .add(hourOffset, 'hours')
    .toISOString();
}
