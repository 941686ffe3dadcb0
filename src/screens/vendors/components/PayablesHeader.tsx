import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeaderButton } from '../../../components/layout/HeaderButton';
import { TitleBar } from '../../../components/layout/TitleBar';
import { AmountText } from '../../../components/ui/AmountText';
import { AppText } from '../../../components/ui/AppText';
import { useIsKeyboardOpen } from '../../../hooks/keyboard';
import { useOpenScreen } from '../../../navigation/useOpenScreen';
import { useMoney, useStoreSelector } from '../../../state/hooks';
import { selectBusinessName } from '../../../state/selectors/book';
import { selectPayables } from '../../../state/selectors/vendors';
import { space } from '../../../theme/sizes';

function Payables(): ReactNode {
  const money = useMoney();
  const { payableMinor, advancesMinor } = useStoreSelector(selectPayables);
  const total = money.withSymbol(payableMinor);
  return (
    <View style={styles.payables}>
      <View
        accessible
        aria-label={`Total payable ${total}`}
        style={styles.total}
      >
        <AppText variant="label" tone="onHeader">
          Total payable
        </AppText>
        <AmountText variant="headline" tone="onHeader">
          {total}
        </AmountText>
      </View>
      {advancesMinor > 0 && (
        <AppText variant="small" tone="onHeader" centered>
          Advances paid {money.withSymbol(advancesMinor)}
        </AppText>
      )}
    </View>
  );
}

export function PayablesHeader(): ReactNode {
  const openScreen = useOpenScreen();
  const businessName = useStoreSelector(selectBusinessName);
  const isSearching = useIsKeyboardOpen();
  return (
    <>
      <TitleBar
        title={businessName}
        left={
          <HeaderButton
            icon="text-search"
            label="Search entries"
            onPress={() => openScreen('Search')}
          />
        }
        right={
          <HeaderButton
            icon="cog-outline"
            label="Settings"
            onPress={() => openScreen('Settings')}
          />
        }
      />
      {!isSearching && <Payables />}
    </>
  );
}

const styles = StyleSheet.create({
  payables: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingBottom: space.xl,
  },
  total: { alignItems: 'center', gap: 2 },
});
