import type { ReactNode } from 'react';
import { AppText } from '../../../components/ui/AppText';
import { Notice } from '../../../components/ui/Notice';
import { Panel } from '../../../components/ui/Panel';
import { countOfEntries, countOfVendors } from '../../../domain/wording';
import { useServices } from '../../../hooks/useServices';
import { useStoreSelector } from '../../../state/hooks';
import {
  selectEntryCount,
  selectVendorCount,
} from '../../../state/selectors/book';
import { SummaryButton } from './SummaryButton';

export function WhatWillGo(): ReactNode {
  // A book that cannot be read can be neither counted nor exported.
  const isReadable = useStoreSelector(state => state.book.status === 'open');
  const vendors = countOfVendors(useStoreSelector(selectVendorCount));
  const entries = countOfEntries(useStoreSelector(selectEntryCount));
  const publicFolder = useServices().sharer.publicFolderName();

  const message = (
    <>
      Your business details,{' '}
      <AppText variant="emphasis">
        {isReadable ? `${vendors}, ${entries}` : 'every vendor, every entry'}
      </AppText>{' '}
      and the PDFs kept in this app will be removed. Copies you sent or saved
      elsewhere remain.
      {publicFolder &&
        ` So do PDFs that an earlier install of Dueleaf left in ${publicFolder}.`}
    </>
  );

  return (
    <Panel>
      <Notice
        icon="delete-forever-outline"
        accent="red"
        title="This cannot be undone"
        message={message}
      />
      {isReadable && (
        <SummaryButton label="Export a summary of balances first" />
      )}
    </Panel>
  );
}
