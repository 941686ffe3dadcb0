import type { LedgerRow } from '../domain/balances';
import { formatDay } from '../domain/days';
import type { MoneyFormat } from '../domain/money';
import { ENTRY_TYPES, type Day } from '../domain/records';
import {
  closingSentence,
  describeCoverage,
  NO_TRANSACTIONS,
  type Statement,
} from '../domain/statement';
import { formatPhone, onOneLine } from '../domain/text';
import { markAdvance, TOTAL_LABELS, TYPE_LABELS } from '../domain/wording';
import {
  closingLine,
  facts,
  masthead,
  runningHead,
  tiles,
  type Block,
} from './blocks';
import { fileNameOf } from './fileName';
import { pagedDocument, type PrintJob } from './pagedDocument';
import type { PageSetup } from './paper';
import type { Column, Row } from './table';

const TITLE = 'Statement of account';

const NO_AMOUNTS = ENTRY_TYPES.map(() => '');

const COLUMNS: Column[] = [
  { head: 'Date', kind: 'date' },
  { head: 'Details', kind: 'mainText' },
  { head: 'Reference', kind: 'sideText' },
  ...ENTRY_TYPES.map((type): Column => ({
    head: TYPE_LABELS[type],
    kind: 'figure',
  })),
  { head: 'Balance', kind: 'figure' },
];

function entryRow(
  { entry, runningBalanceMinor }: LedgerRow,
  money: MoneyFormat,
): Row {
  const amount = money.plain(entry.amountMinor);
  return {
    kind: 'plain',
    cells: [
      formatDay(entry.date),
      onOneLine(entry.note ?? TYPE_LABELS[entry.type]),
      onOneLine(entry.reference ?? ''),
      ...ENTRY_TYPES.map(type => (entry.type === type ? amount : '')),
      markAdvance(runningBalanceMinor, money.plain),
    ],
  };
}

function entryRows({ rows }: Statement, money: MoneyFormat): Row[] {
  return rows.length > 0
    ? rows.map(row => entryRow(row, money))
    : [{ kind: 'plain', cells: ['', NO_TRANSACTIONS, '', ...NO_AMOUNTS, ''] }];
}

function openingRow(statement: Statement, money: MoneyFormat): Row {
  const from = statement.period ? formatDay(statement.period.from) : '';
  const opening = markAdvance(statement.openingMinor, money.plain);
  return {
    kind: 'carried',
    cells: [from, 'Opening balance', '', ...NO_AMOUNTS, opening],
  };
}

function totalRow(statement: Statement, money: MoneyFormat): Row {
  const totals = ENTRY_TYPES.map(type => money.plain(statement.totals[type]));
  const closing = markAdvance(statement.closingMinor, money.plain);
  return { kind: 'total', cells: ['', 'Total', '', ...totals, closing] };
}

function broughtForward({ cells }: Row): Row {
  const balance = cells[cells.length - 1];
  return {
    kind: 'carried',
    cells: ['', 'Balance brought forward', '', ...NO_AMOUNTS, balance],
  };
}

function firstHeading(
  statement: Statement,
  money: MoneyFormat,
  pageWidth: number,
): Block[] {
  const { withSymbol } = money;
  return [
    masthead(statement.businessName, TITLE, pageWidth),
    facts(
      {
        label: 'Vendor',
        value: statement.vendorName,
        detail: formatPhone(statement.vendorPhone),
      },
      {
        label: 'Period',
        value: describeCoverage(statement),
        detail: `Amounts in ${money.currency}`,
      },
      pageWidth,
    ),
    tiles(
      [
        {
          label: 'Opening balance',
          value: markAdvance(statement.openingMinor, withSymbol),
        },
        ...ENTRY_TYPES.map(type => ({
          label: TOTAL_LABELS[type],
          value: withSymbol(statement.totals[type]),
        })),
        {
          label: 'Closing balance',
          value: markAdvance(statement.closingMinor, withSymbol),
        },
      ],
      pageWidth,
    ),
  ];
}

export function statementDocument(
  statement: Statement,
  money: MoneyFormat,
  today: Day,
  setup: PageSetup,
): PrintJob {
  const { vendorName, period, asOf } = statement;
  const dates = period ? `${period.from} to ${period.to}` : `to ${asOf}`;
  return {
    fileName: fileNameOf('Statement', vendorName, dates, 'pdf'),
    html: pagedDocument({
      setup,
      title: TITLE,
      madeOn: today,
      firstHeading: firstHeading(statement, money, setup.width),
      laterHeading: [
        runningHead(vendorName, describeCoverage(statement), setup.width),
      ],
      columns: COLUMNS,
      openingRow: openingRow(statement, money),
      rows: entryRows(statement, money),
      carryOver: broughtForward,
      totalRow: totalRow(statement, money),
      ending: [closingLine(closingSentence(statement, money), setup.width)],
    }),
  };
}
