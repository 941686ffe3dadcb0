import { rowsOf, totalsOf, type LedgerRow, type Totals } from './balances';
import { formatDay } from './days';
import { lastDayOf } from './entryOrder';
import { MAX_STATEMENT_ROWS } from './limits';
import type { MoneyFormat } from './money';
import { formatPeriod, isWithin, type Period } from './periods';
import type { Day, Ledger } from './records';
import { isolate } from './text';
import { markAdvance, type AmountSentence } from './wording';

/** The figures that both the preview and the PDF show. */
export interface Statement {
  totals: Totals;
  businessName: string;
  // The vendor's note is private, so a statement never holds the whole record.
  vendorName: string;
  vendorPhone: string | null;
  period: Period | null;
  asOf: Day;
  openingMinor: number;
  /** Oldest first. */
  rows: LedgerRow[];
  closingMinor: number;
}

interface StatementSource {
  businessName: string;
  ledger: Ledger;
  period: Period | null;
  today: Day;
}

export const NO_TRANSACTIONS = 'No transactions in this period';

function asOfDay({ ledger, period, today }: StatementSource): Day {
  const lastEntryDay = lastDayOf(ledger) ?? today;
  const lastKnownDay = lastEntryDay > today ? lastEntryDay : today;
  if (period && period.from > lastKnownDay) {
    return period.from;
  }
  return period && period.to < lastKnownDay ? period.to : lastKnownDay;
}

export function buildStatement(source: StatementSource): Statement {
  const { businessName, ledger, period } = source;
  const { vendor } = ledger;
  const allRows = rowsOf(ledger);
  const earlier = period
    ? allRows.filter(row => row.entry.date < period.from)
    : [];
  const rows = allRows.filter(row => isWithin(row.entry.date, period));
  const openingMinor =
    earlier.at(-1)?.runningBalanceMinor ?? vendor.openingBalanceMinor;

  return {
    totals: totalsOf(rows.map(row => row.entry)),
    businessName,
    vendorName: vendor.name,
    vendorPhone: vendor.phone,
    period,
    asOf: asOfDay(source),
    openingMinor,
    rows,
    closingMinor: rows.at(-1)?.runningBalanceMinor ?? openingMinor,
  };
}

export function isTooLong(statement: Statement): boolean {
  return statement.rows.length > MAX_STATEMENT_ROWS;
}

export function describeCoverage({ period, asOf }: Statement): string {
  return period ? formatPeriod(period) : `All entries to ${formatDay(asOf)}`;
}

/** The texts that may be the longest in the Amount and Balance columns. */
export function longestFigures(
  { rows, openingMinor }: Statement,
  money: MoneyFormat,
): { amounts: string[]; balances: string[] } {
  let largestAmount = 0;
  let lowestBalance = openingMinor;
  let highestBalance = openingMinor;
  for (const { entry, runningBalanceMinor } of rows) {
    largestAmount = Math.max(largestAmount, entry.amountMinor);
    lowestBalance = Math.min(lowestBalance, runningBalanceMinor);
    highestBalance = Math.max(highestBalance, runningBalanceMinor);
  }
  return {
    amounts: [money.plain(largestAmount)],
    balances: [lowestBalance, highestBalance].map(minor =>
      markAdvance(minor, money.plain),
    ),
  };
}

/** Who owes whom. */
export function closingSentence(
  statement: Statement,
  money: MoneyFormat,
): AmountSentence {
  const asOf = `As of ${formatDay(statement.asOf)},`;
  const business = isolate(statement.businessName);
  const vendor = isolate(statement.vendorName);
  const amount = money.withSymbol(statement.closingMinor);

  if (statement.closingMinor > 0) {
    return { before: `${asOf} ${business} owes ${vendor} `, amount, after: '' };
  }
  if (statement.closingMinor < 0) {
    return {
      before: `${asOf} ${vendor} holds an advance of `,
      amount,
      after: ` from ${business}`,
    };
  }
  return { before: `${asOf} the account is settled`, amount: '', after: '' };
}
