import moment from 'moment';
import { dayOf, formatDay, noonOf } from './days';
import type { Day } from './records';

/** Both days are included. Wherever a period may be null, null is all time. */
export interface Period {
  from: Day;
  to: Day;
}

export type PeriodPreset = 'all' | 'thisMonth' | 'lastMonth' | 'custom';

export const PRESET_LABELS: Record<PeriodPreset, string> = {
  all: 'All',
  thisMonth: 'This month',
  lastMonth: 'Last month',
  custom: 'Custom',
};

function wholeMonth(today: Day, monthsAgo: number): Period {
  const first = moment(noonOf(today)).date(1).subtract(monthsAgo, 'months');
  const last = first.clone().date(first.daysInMonth());
  return { from: dayOf(first.toDate()), to: dayOf(last.toDate()) };
}

/** The dates of a preset. "Custom" starts as the month so far. */
export function periodOf(preset: PeriodPreset, today: Day): Period | null {
  switch (preset) {
    case 'all':
      return null;
    case 'thisMonth':
      return wholeMonth(today, 0);
    case 'lastMonth':
      return wholeMonth(today, 1);
    case 'custom':
      return { from: wholeMonth(today, 0).from, to: today };
  }
}

export function presetOf(period: Period | null, today: Day): PeriodPreset {
  const named: PeriodPreset[] = ['all', 'thisMonth', 'lastMonth'];
  const match = named.find(preset => {
    const dates = periodOf(preset, today);
    return dates?.from === period?.from && dates?.to === period?.to;
  });
  return match ?? 'custom';
}

export function isBackwards(period: Period | null): boolean {
  return period !== null && period.from > period.to;
}

export function isWithin(day: Day, period: Period | null): boolean {
  return period === null || (day >= period.from && day <= period.to);
}

export function formatPeriod({ from, to }: Period): string {
  return `${formatDay(from)} to ${formatDay(to)}`;
}

/** "Last month" for as long as that is true, and otherwise the dates. */
export function namePeriod(period: Period, today: Day): string {
  const preset = presetOf(period, today);
  return preset === 'custom' ? formatPeriod(period) : PRESET_LABELS[preset];
}
