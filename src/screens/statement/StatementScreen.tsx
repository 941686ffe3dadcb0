import { useMemo, useState, type ReactNode } from 'react';
import {
  PeriodControl,
  PeriodError,
} from '../../components/forms/PeriodControl';
import { Screen } from '../../components/layout/Screen';
import { TitleBar } from '../../components/layout/TitleBar';
import { BlankList } from '../../components/lists/BlankList';
import type { PrintJob } from '../../documents/pagedDocument';
import type { PageSetup } from '../../documents/paper';
import { statementDocument } from '../../documents/statementDocument';
import { currentDay } from '../../domain/days';
import { MAX_STATEMENT_ROWS } from '../../domain/limits';
import { isBackwards, type Period } from '../../domain/periods';
import type { Ledger } from '../../domain/records';
import { buildStatement, isTooLong } from '../../domain/statement';
import { countOfEntries, formatCount } from '../../domain/wording';
import { useIsCramped } from '../../hooks/textSize';
import { usePdfSheet } from '../../hooks/usePdfSheet';
import type { RouteProps } from '../../navigation/routeParams';
import { useLedger, useMoney, useStoreSelector } from '../../state/hooks';
import { selectBusinessName } from '../../state/selectors/book';
import { PdfButtons } from './components/PdfButtons';
import { StatementList } from './components/StatementList';
import { WhoOwesWhom } from './components/WhoOwesWhom';

interface StatementPreviewProps {
  ledger: Ledger;
  startingPeriod: Period | null;
}

function StatementPreview({
  ledger,
  startingPeriod,
}: StatementPreviewProps): ReactNode {
  const money = useMoney();
  const businessName = useStoreSelector(selectBusinessName);
  const [period, setPeriod] = useState(startingPeriod);
  const statement = useMemo(
    () => buildStatement({ ledger, businessName, period, today: currentDay() }),
    [ledger, businessName, period],
  );
  const canShow = !isBackwards(period) && !isTooLong(statement);
  const pdf = usePdfSheet('Try a shorter period.');
  // The file must be of the statement that is on screen when it arrives.
  const isMakingPdf = pdf.busyWith !== null;

  // Pinned in very large text, the sentence would leave no room for the statement.
  const isCramped = useIsCramped();
  const sentence = <WhoOwesWhom statement={statement} />;

  // The day is read again, as the preview may have stayed open overnight.
  function writePdf(setup: PageSetup): PrintJob {
    const today = currentDay();
    return statementDocument(
      buildStatement({ ledger, businessName, period, today }),
      money,
      today,
      setup,
    );
  }

  const buttons = (
    <>
      {!isCramped && sentence}
      <PdfButtons pdf={pdf} writePdf={writePdf} />
    </>
  );

  return (
    <Screen
      header={<TitleBar title="Statement" subtitle={ledger.vendor.name} />}
      footer={
        isBackwards(period) ? (
          <PeriodError period={period} />
        ) : (
          canShow && buttons
        )
      }
    >
      <StatementList
        statement={statement}
        canShow={canShow}
        disabled={isMakingPdf}
      >
        <PeriodControl
          period={period}
          onChange={setPeriod}
          disabled={isMakingPdf}
        />
        {canShow && isCramped && sentence}
        {isTooLong(statement) && (
          <BlankList
            icon="calendar-range"
            title={`This period has ${countOfEntries(statement.rows.length)}`}
            message={`A statement holds up to ${formatCount(MAX_STATEMENT_ROWS)}. Choose a shorter period.`}
          />
        )}
      </StatementList>
    </Screen>
  );
}

export function StatementScreen({ route }: RouteProps<'Statement'>): ReactNode {
  const ledger = useLedger(route.params.vendorId);
  return (
    ledger && (
      <StatementPreview ledger={ledger} startingPeriod={route.params.period} />
    )
  );
}
