import { useState, type ReactNode } from 'react';
import { Sheet } from '../../src/components/modals/Sheet';
import { ActionButton } from '../../src/components/ui/ActionButton';
import type { DayPickerProps } from '../../src/services/dayPicker';

export function BrowserDayPicker({
  title,
  day,
  latestDay = '9999-12-31',
  onClose,
}: DayPickerProps): ReactNode {
  const [draft, setDraft] = useState(day);
  const done = (
    <ActionButton
      label="Done"
      disabled={draft === ''}
      onPress={() => onClose(draft)}
    />
  );
  return (
    <Sheet title={title} onDismiss={() => onClose(null)} buttons={done}>
      <input
        type="date"
        aria-label="Calendar"
        value={draft}
        max={latestDay}
        onChange={event => setDraft(event.target.value)}
        autoFocus
      />
    </Sheet>
  );
}
