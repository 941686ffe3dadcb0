import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { DayField } from '../../../components/forms/DayField';
import { FieldAlert } from '../../../components/forms/FieldAlert';
import { PickerField } from '../../../components/forms/PickerField';
import { WrapRow } from '../../../components/layout/WrapRow';
import { currentDay } from '../../../domain/days';
import { latestEntryDate, type EntryValues } from '../../../domain/entryRules';
import { isOverAYearAgo } from '../../../domain/likelySlips';
import type { Day } from '../../../domain/records';
import { TYPE_CHOICES } from '../../../domain/wording';
import { useScaledBasis } from '../../../hooks/textSize';
import type { FormControl } from '../../../hooks/useRecordForm';

interface TypeAndDateFieldsProps {
  control: FormControl<EntryValues>;
  storedDate: Day | undefined;
}

export function TypeAndDateFields({
  control,
  storedDate,
}: TypeAndDateFieldsProps): ReactNode {
  const type = useController({ control, name: 'type' });
  const date = useController({ control, name: 'date' });
  const half = useScaledBasis(138);
  const isNewlyOld =
    date.fieldState.isDirty && isOverAYearAgo(date.field.value, currentDay());
  return (
    <>
      <WrapRow of="blocks">
        <PickerField
          label="Type"
          choices={TYPE_CHOICES}
          value={type.field.value}
          onChange={type.field.onChange}
          style={half}
        />
        <DayField
          label="Date"
          day={date.field.value}
          onChange={date.field.onChange}
          getLatestDay={() => latestEntryDate(currentDay(), storedDate)}
          error={date.fieldState.error?.message}
          style={half}
        />
      </WrapRow>
      {isNewlyOld && (
        <FieldAlert
          kind="caution"
          message="That date is over a year ago. You can still save."
        />
      )}
    </>
  );
}
