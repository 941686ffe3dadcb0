import { memo, type ReactNode } from 'react';
import { cardSlices } from '../../../components/lists/cardSlices';
import { EntryCard } from '../../../components/lists/EntryCard';
import type { LedgerRow } from '../../../domain/balances';
import { useOpenScreen } from '../../../navigation/useOpenScreen';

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
  const openScreen = useOpenScreen();
  const { id, vendorId, type } = card.entry;
  return (
    <EntryCard
      {...card}
      onPress={() => openScreen('EntryForm', { vendorId, type, entryId: id })}
      style={[
        !startsMonth && cardSlices.joinedAbove,
        !endsMonth && cardSlices.joinedBelow,
      ]}
    />
  );
});
