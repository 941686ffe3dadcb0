import moment from 'moment';
import type { Day } from './records';

const DAY_FORMAT = 'YYYY-MM-DD';
const MONTHS = moment.months();
const SHORT_MONTHS = moment.monthsShort();

/** The day that an instant falls on in the phone's time zone. */
export function dayOf(instant: Date): Day {
  return moment(instant).format(DAY_FORMAT);
}

/**
 * Hermes's Date keeps the time zone that the app started in, while its
 * formatters ask the phone each time. After travel, only they know the day.
 */
export function currentDay(): Day {
  const written = new Date().toLocaleDateString('en-US');
  return moment(written, 'M/D/YYYY').format(DAY_FORMAT);
}

export function isRealDay(text: string): boolean {
  // A Date rolls 30 February over into March.
  return (
    /^\d{4}-(0[1-9]|1[0-2])-\d\d$/.test(text) &&
    new Date(text).getUTCDate() === Number(text.slice(8))
  );
}

/** Noon exists on every day, while a clock change can skip midnight. */
export function noonOf(day: Day): Date {
  return moment(day, DAY_FORMAT).hour(12).toDate();
}

export function endOfDay(day: Day): Date {
  return moment(noonOf(day)).endOf('day').toDate();
}

export function dayAfter(day: Day): Day {
  return dayOf(moment(noonOf(day)).add(1, 'day').toDate());
}

// Long lists format thousands of days, which is too slow through moment.

/** "7 Jan 2027" */
export function formatDay(day: Day): string {
  const [year, month, date] = day.split('-');
  return `${Number(date)} ${SHORT_MONTHS[Number(month) - 1]} ${year}`;
}

/** "January 2027" */
export function formatMonth(day: Day): string {
  const [year, month] = day.split('-');
  return `${MONTHS[Number(month) - 1]} ${year}`;
}

/** "6 Jan 2027, 8:05 am" */
export function formatInstant(instant: string): string {
  return moment(new Date(instant)).format('D MMM YYYY, h:mm a');
}
