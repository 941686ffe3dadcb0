import type { ReactNode } from 'react';
import { ActionButton } from '../../../components/ui/ActionButton';
import type { PrintJob } from '../../../documents/pagedDocument';
import type { PageSetup } from '../../../documents/paper';
import { summaryDocument } from '../../../documents/summaryDocument';
import { currentDay } from '../../../domain/days';
import { buildSummary } from '../../../domain/summary';
import { usePdfSheet } from '../../../hooks/usePdfSheet';
import { useMoney, useStoreSelector } from '../../../state/hooks';
import {
  selectBusinessName,
  selectCollator,
  selectLedgers,
} from '../../../state/selectors/book';
import { TitledCard } from './TitledCard';

/** Exports every vendor's balance as a PDF. */
export function SummaryCard(): ReactNode {
  const money = useMoney();
  const businessName = useStoreSelector(selectBusinessName);
  const ledgers = useStoreSelector(selectLedgers);
  const collator = useStoreSelector(selectCollator);
  const pdf = usePdfSheet('Try again.');

  function writePdf(setup: PageSetup): PrintJob {
    return summaryDocument(
      buildSummary(businessName, ledgers, collator),
      money,
      currentDay(),
      setup,
    );
  }

  return (
    <TitledCard
      title="Summary"
      message="A list of every vendor's totals and balance. It is not a backup: it holds no entries."
    >
      <ActionButton
        label="Export all data (PDF)"
        icon="file-export-outline"
        outlined
        busy={pdf.busyWith !== null}
        onPress={() => pdf.open('share', writePdf)}
      />
    </TitledCard>
  );
}
