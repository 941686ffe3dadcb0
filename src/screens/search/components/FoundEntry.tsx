import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EntryCard } from '../../../components/lists/EntryCard';
import type { Entry } from '../../../domain/records';
import { useOpenScreen } from '../../../navigation/useOpenScreen';
import { useStoreSelector } from '../../../state/hooks';
import { selectLedger } from '../../../state/selectors/book';
import { space } from '../../../theme/sizes';

export const FoundEntry = memo(function FoundEntryBody({
  entry,
}: {
  entry: Entry;
}): ReactNode {
  const openScreen = useOpenScreen();
  const vendorName = useStoreSelector(
    state => selectLedger(state, entry.vendorId)?.vendor.name,
  );

  function showInLedger(): void {
    openScreen('Ledger', { vendorId: entry.vendorId, entryId: entry.id });
  }

  return (
    <View style={styles.row}>
      <EntryCard entry={entry} vendorName={vendorName} onPress={showInLedger} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingBottom: space.md },
});
