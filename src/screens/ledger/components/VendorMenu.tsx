import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { List } from 'react-native-paper';
import { HeaderButton } from '../../../components/layout/HeaderButton';
import { Sheet } from '../../../components/modals/Sheet';
import { AppText } from '../../../components/ui/AppText';
import { Glyph, type IconName } from '../../../components/ui/Glyph';
import type { Ledger } from '../../../domain/records';
import { useOpenScreen } from '../../../navigation/useOpenScreen';
import type { Tone } from '../../../theme/tones';
import { DeleteVendorDialog } from './DeleteVendorDialog';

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
  ledger,
  onStatement,
}: VendorMenuProps): ReactNode {
  const { vendor } = ledger;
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

  return (
    <>
      <HeaderButton
        icon="dots-vertical"
        label="More"
        onPress={() => setShowing('actions')}
      />
      {showing === 'actions' && (
        <Sheet title={vendor.name} onDismiss={() => setShowing(null)}>
          {vendor.note !== null && (
            <AppText variant="detail" tone="secondText">
              {vendor.note}
            </AppText>
          )}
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
        <DeleteVendorDialog ledger={ledger} onClose={() => setShowing(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: 'center' },
});
