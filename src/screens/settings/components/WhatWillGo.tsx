import type { ReactNode } from 'react';
import { FieldAlert } from '../../../components/forms/FieldAlert';
import { AppText } from '../../../components/ui/AppText';
import { countOfEntries, countOfVendors } from '../../../domain/wording';
import type { BackupSheet } from '../../../hooks/useBackupSheet';
import { useStoreSelector } from '../../../state/hooks';
import {
  selectEntryCount,
  selectVendorCount,
} from '../../../state/selectors/book';
import { BackupButton } from './BackupButton';
import { TitledCard } from './TitledCard';

export function WhatWillGo({ sheet }: { sheet: BackupSheet }): ReactNode {
  // A book that cannot be read can be neither counted nor backed up.
  const isReadable = useStoreSelector(state => state.book.status === 'open');
  const vendors = countOfVendors(useStoreSelector(selectVendorCount));
  const entries = countOfEntries(useStoreSelector(selectEntryCount));

  return (
    <TitledCard title="This cannot be undone" tone="red">
      <AppText variant="detail" tone="secondText">
        Your business details,{' '}
        <AppText variant="emphasis">
          {isReadable ? `${vendors}, ${entries}` : 'every vendor, every entry'}
        </AppText>{' '}
        and the PDFs and copies kept in this app will be removed.
      </AppText>
      {isReadable && (
        <BackupButton label="Send a backup first" outlined sheet={sheet} />
      )}
      {sheet.wasOffered && (
        <FieldAlert
          kind="caution"
          message="Check that the file arrived off this phone. A copy in Dueleaf's own folders goes too."
        />
      )}
    </TitledCard>
  );
}
