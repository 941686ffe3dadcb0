import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { List } from 'react-native-paper';
import { HeaderButton } from '../../../components/layout/HeaderButton';
import { DeleteDialog } from '../../../components/modals/DeleteDialog';
import { Sheet } from '../../../components/modals/Sheet';
import { AppText } from '../../../components/ui/AppText';
import { Glyph, type IconName } from '../../../components/ui/Glyph';
import type { Ledger } from '../../../domain/records';
import { isolate } from '../../../domain/text';
import { countOfEntries } from '../../../domain/wording';
import { useOpenScreen } from '../../../navigation/useOpenScreen';
import { showSuccess } from '../../../services/toasts';
import { useStoreDispatch } from '../../../state/hooks';
import { deleteVendor } from '../../../state/thunks/changes';
import type { Tone } from '../../../theme/tones';

interface MenuActionProps {
  icon: IconName;
  label: string;
  tone?: Tone;
  onPress: () => void;
}

interface VendorMenuProps {
  ledger: Ledger;
  onStatement: () => void;
}

function MenuAction({
  icon,
  label,
  tone,
  onPress,
}: MenuActionProps): ReactNode {
  return (
    <List.Item
      role="button"
      aria-label={label}
      title={
        <AppText variant="subtitle" tone={tone}>
          {label}
        </AppText>
      }
      titleNumberOfLines={2}
      left={() => <Glyph name={icon} tone={tone} size={24} />}
      onPress={onPress}
      containerStyle={styles.action}
    />
  );
}

export function VendorMenu({
  ledger: { vendor, entries },
  onStatement,
}: VendorMenuProps): ReactNode {
  const dispatch = useStoreDispatch();
  const openScreen = useOpenScreen();
  const [showing, setShowing] = useState<'actions' | 'deleting' | null>(null);

  function edit(): void {
    setShowing(null);
    openScreen('VendorForm', { vendorId: vendor.id });
  }

  function shareStatement(): void {
    setShowing(null);
    onStatement();
  }

  async function remove(): Promise<void> {
    await dispatch(deleteVendor(vendor.id));
    showSuccess('Vendor deleted');
  }

  return (
    <>
      <HeaderButton
        icon="dots-vertical"
        label="More"
        onPress={() => setShowing('actions')}
      />
      {showing === 'actions' && (
        <Sheet title={vendor.name} onDismiss={() => setShowing(null)}>
          <View>
            <MenuAction
              icon="pencil-outline"
              label="Edit vendor"
              onPress={edit}
            />
            <MenuAction
              icon="share-variant-outline"
              label="Share statement"
              onPress={shareStatement}
            />
            <MenuAction
              icon="trash-can-outline"
              label="Delete vendor"
              tone="red"
              onPress={() => setShowing('deleting')}
            />
          </View>
        </Sheet>
      )}
      {showing === 'deleting' && (
        <DeleteDialog
          question={`Delete ${isolate(vendor.name)} and its ${countOfEntries(entries.length)}?`}
          onDelete={remove}
          onClose={() => setShowing(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: 'center' },
});
