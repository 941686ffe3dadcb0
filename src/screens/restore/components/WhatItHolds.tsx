import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';
import { FieldAlert } from '../../../components/forms/FieldAlert';
import { AppText } from '../../../components/ui/AppText';
import { FigureLine } from '../../../components/ui/FigureLine';
import { Notice } from '../../../components/ui/Notice';
import { Panel } from '../../../components/ui/Panel';
import { formatDay, formatInstant } from '../../../domain/days';
import { countOfEntries, countOfVendors } from '../../../domain/wording';
import type { CheckedBackup } from '../../../state/backup/checkBackup';
import { useMoneyIn } from '../../../state/hooks';
import { mayReplace, type StoredNow } from '../../../state/thunks/restore';

interface WhatItHoldsProps {
  backup: CheckedBackup;
  stored: StoredNow;
  isSafetyCopy: boolean;
}

const BACKUP_WORDS = {
  name: 'Backup',
  caution: 'A backup holds nothing that was recorded after it was made.',
};
const COPY_WORDS = {
  name: 'Copy',
  caution: 'Whatever was added, changed or deleted since this copy is undone.',
};

const WARNINGS: Record<StoredNow, string | null> = {
  noVendors: null,
  unreadableBook:
    'This phone holds a book that cannot be read. It may be newer, and it will be replaced.',
  healthyBook:
    'This phone already holds a book, and a restore never replaces one. To restore this, delete all data first.',
  readableAgain:
    'Your book can be read again, so there is no need to restore it.',
  newerBook:
    'This phone holds a book from a newer Dueleaf. Update the app to open it.',
};

/** What could stop someone comes first, where a small screen shows it too. */
export function WhatItHolds({
  backup,
  stored,
  isSafetyCopy,
}: WhatItHoldsProps): ReactNode {
  const { settings, madeAt, vendorCount, entryCount, lastEntryDay } = backup;
  const money = useMoneyIn(settings.currency);
  const words = isSafetyCopy ? COPY_WORDS : BACKUP_WORDS;
  const warning = WARNINGS[stored];
  return (
    <>
      {warning && <FieldAlert kind="error" message={warning} />}
      {mayReplace(stored) && (
        <FieldAlert kind="caution" message={words.caution} />
      )}
      {stored === 'readableAgain' && !isSafetyCopy && (
        <FieldAlert
          kind="caution"
          message="To replace it with this backup, open it and delete all data first."
        />
      )}
      <Panel>
        <Notice
          icon="backup-restore"
          title={settings.businessName}
          message={
            <AppText variant="detail" tone="secondText" centered>
              {words.name} made on {formatInstant(madeAt)}
            </AppText>
          }
        />
        <Divider bold />
        <FigureLine
          label="Holds"
          figure={`${countOfVendors(vendorCount)}, ${countOfEntries(entryCount)}`}
        />
        {lastEntryDay && (
          <FigureLine label="Last entry" figure={formatDay(lastEntryDay)} />
        )}
        <FigureLine
          isResult
          label="Total payable"
          figure={money.withSymbol(backup.payableMinor)}
        />
      </Panel>
    </>
  );
}
