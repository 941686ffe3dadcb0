import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EntryCard } from '../../../components/lists/EntryCard';
import { AppText } from '../../../components/ui/AppText';
import type { LedgerRow } from '../../../domain/balances';
import { useOpenScreen } from '../../../navigation/useOpenScreen';
import { space } from '../../../theme/sizes';

interface EntryRowProps extends LedgerRow {
  /** The heading above the first row of a month. */
  month: string | null;
  isMarked: boolean;
}

export const EntryRow = memo(function EntryRowBody({
  month,
  ...card
}: EntryRowProps): ReactNode {
  const openScreen = useOpenScreen();
  const { id, vendorId, type } = card.entry;
  return (
    <View style={styles.row}>
      {month !== null && (
        <AppText role="heading" variant="subtitle">
          {month}
        </AppText>
      )}
      <EntryCard
        {...card}
        onPress={() => openScreen('EntryForm', { vendorId, type, entryId: id })}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: space.md, paddingBottom: space.md },
});
