import { formatDay } from '../domain/days';
import type { MoneyFormat } from '../domain/money';
import { ENTRY_TYPES, type Day } from '../domain/records';
import type { Summary, SummaryLine } from '../domain/summary';
import { formatPhone } from '../domain/text';
import { countOfVendors, markAdvance, TOTAL_LABELS } from '../domain/wording';
import { closingLine, facts, masthead, runningHead, tiles } from './blocks';
import { fileNameOf } from './fileName';
import { pagedDocument, type PrintJob } from './pagedDocument';
import type { PageSetup } from './paper';
import type { Column, Row } from './table';

const TITLE = 'Summary of balances';

const NO_AMOUNTS = ENTRY_TYPES.map(() => '');

const COLUMNS: Column[] = [
  { head: 'Vendor', kind: 'mainText' },
  { head: 'Phone', kind: 'sideText' },
  { head: 'Opening', kind: 'figure' },
  ...ENTRY_TYPES.map((type): Column => ({
    head: TOTAL_LABELS[type],
    kind: 'figure',
  })),
  { head: 'Balance', kind: 'figure' },
];

function vendorRow(line: SummaryLine, money: MoneyFormat): Row {
  return {
    kind: 'plain',
    cells: [
      line.vendor.name,
      formatPhone(line.vendor.phone),
      markAdvance(line.vendor.openingBalanceMinor, money.plain),
      ...ENTRY_TYPES.map(type => money.plain(line.totals[type])),
      markAdvance(line.balanceMinor, money.plain),
    ],
  };
}

function vendorRows({ lines }: Summary, money: MoneyFormat): Row[] {
  return lines.length > 0
    ? lines.map(line => vendorRow(line, money))
    : [{ kind: 'plain', cells: ['No vendors yet', '', '', ...NO_AMOUNTS, ''] }];
}

function totalRow({ payableMinor }: Summary, money: MoneyFormat): Row {
  const payable = money.plain(payableMinor);
  return {
    kind: 'total',
    cells: ['Total payable', '', '', ...NO_AMOUNTS, payable],
  };
}

export function summaryDocument(
  summary: Summary,
  money: MoneyFormat,
  today: Day,
  setup: PageSetup,
): PrintJob {
  const { businessName, lines, payableMinor, advancesMinor } = summary;
  const advances = money.withSymbol(advancesMinor);
  return {
    fileName: fileNameOf('Balances', businessName, today, 'pdf'),
    html: pagedDocument({
      setup,
      title: TITLE,
      madeOn: today,
      firstHeading: [
        masthead(businessName, TITLE, setup.width),
        facts(
          {
            label: 'Covers',
            value: countOfVendors(lines.length),
            detail: 'All entries',
          },
          {
            label: 'Date',
            value: formatDay(today),
            detail: `Amounts in ${money.currency}`,
          },
          setup.width,
        ),
        tiles(
          [
            { label: 'Total payable', value: money.withSymbol(payableMinor) },
            { label: 'Advances paid', value: advances },
          ],
          setup.width,
        ),
      ],
      laterHeading: [runningHead(businessName, TITLE, setup.width)],
      columns: COLUMNS,
      rows: vendorRows(summary, money),
      totalRow: totalRow(summary, money),
      ending: [
        closingLine(
          { before: 'Advances paid ', amount: advances, after: '' },
          setup.width,
        ),
      ],
    }),
  };
}
