import { memo, type ReactNode } from 'react';
import { cardSlices } from '../../../components/lists/cardSlices';
import { EntryCard } from '../../../components/lists/EntryCard';
import type { LedgerRow } from '../../../domain/balances';
import { useOpenEntry } from '../../../navigation/useOpenScreen';

interface EntryRowProps extends LedgerRow {
  startsMonth: boolean;
  endsMonth: boolean;
  isMarked: boolean;
}

export const EntryRow = memo(function EntryRowBody({
  startsMonth,
  endsMonth,
  ...card
}: EntryRowProps): ReactNode {
  const openEntry = useOpenEntry();
  return (
    <EntryCard
      {...card}
      onPress={() => openEntry(card.entry)}
      style={[
        !startsMonth && cardSlices.joinedAbove,
        !endsMonth && cardSlices.joinedBelow,
      ]}
    />
  );
});
