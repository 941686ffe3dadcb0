import type { ComponentType } from 'react';
import type { Day } from '../domain/records';

export interface DayPickerProps {
  title: string;
  day: Day;
  latestDay?: Day;
  /** Called once: with the picked day, or with null after a cancel. */
  onClose: (picked: Day | null) => void;
}

/** Opens when it is mounted. */
export type DayPicker = ComponentType<DayPickerProps>;
