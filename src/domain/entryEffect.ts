import { balanceAfter, balanceOf } from './balances';
import { comesBefore } from './entryOrder';
import type { MoneyFormat } from './money';
import type { Entry, EntryDraft, Ledger } from './records';

/** A ledger as a form sees it: without the entry that the form holds. */
interface Surroundings {
  isEdit: boolean;
  balanceMinor: number;
  /** What is owed just before the entry's place. */
  owedBeforeMinor: number;
  hasLaterEntries: boolean;
}

/** "After this ₹500.00 payment", and the balance that follows those words. */
interface Effect {
  lead: string;
  balanceMinor: number;
}

/** An edited entry keeps its place within a day, and a new one comes last. */
export function surroundingsOf(
  { vendor, entries }: Ledger,
  { id, date }: Pick<Entry, 'id' | 'date'>,
  edited: Entry | undefined,
): Surroundings {
  const place = edited && { ...edited, date };
  const others = entries.filter(entry => entry.id !== id);
  const earlier = others.filter(entry =>
    place ? comesBefore(entry, place) : entry.date <= date,
  );
  return {
    isEdit: edited !== undefined,
    balanceMinor: balanceOf({ vendor, entries: others }),
    owedBeforeMinor: balanceOf({ vendor, entries: earlier }),
    hasLaterEntries: earlier.length < others.length,
  };
}

/** What saving would do. A draft's amount is 0 for as long as it cannot be read. */
export function effectOf(
  drafts: EntryDraft[],
  around: Surroundings,
  money: MoneyFormat,
): Effect {
  const [entry, payment] = drafts;
  if (entry.amountMinor === 0) {
    const lead = around.isEdit ? `Now, without this ${entry.type}` : 'Now';
    return { lead, balanceMinor: around.balanceMinor };
  }
  const after = around.hasLaterEntries ? 'Today, after' : 'After';
  const amount = money.withSymbol(entry.amountMinor);
  const what = payment
    ? `${amount} bought and ${money.withSymbol(payment.amountMinor)} paid`
    : `this ${amount} ${entry.type}`;
  return {
    lead: `${after} ${what}`,
    balanceMinor: drafts.reduce(balanceAfter, around.balanceMinor),
  };
}
