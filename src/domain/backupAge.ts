import moment from 'moment';
import { formatInstant } from './days';
import type { Settings } from './records';

const REMINDER_DAYS = 14;

export function isBackupDue(
  { lastBackupAt, createdAt }: Settings,
  now: Date,
): boolean {
  const dueAt = moment(new Date(lastBackupAt ?? createdAt)).add(
    REMINDER_DAYS,
    'days',
  );
  return !dueAt.isSameOrAfter(now);
}

export function describeLastBackup(lastBackupAt: string | null): string {
  return lastBackupAt
    ? `Last made on ${formatInstant(lastBackupAt)}`
    : 'No backup made yet';
}
