import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from 'react-native-paper';
import { WrapRow } from '../../../components/layout/WrapRow';
import { TappableCard } from '../../../components/lists/TappableCard';
import { AppText } from '../../../components/ui/AppText';
import { BalanceFigure } from '../../../components/ui/BalanceFigure';
import { formatDay } from '../../../domain/days';
import { initialsOf } from '../../../domain/text';
import type { VendorStanding } from '../../../domain/vendorList';
import { describeBalance } from '../../../domain/wording';
import { useIsCramped, useScaledBasis } from '../../../hooks/textSize';
import { useMoney } from '../../../state/hooks';
import { space } from '../../../theme/sizes';
import { textStyles } from '../../../theme/textStyles';
import { useAppTheme } from '../../../theme/themes';

const INITIALS_SIZE = 44;

function Initials({ name }: { name: string }): ReactNode {
  const { palette } = useAppTheme();
  return (
    <Avatar.Text
      label={initialsOf(name)}
      size={INITIALS_SIZE}
      color={palette.secondText}
      labelStyle={textStyles.strong}
      style={{ backgroundColor: palette.muted }}
    />
  );
}

export const VendorCard = memo(function VendorCardBody({
  standing,
  onChoose,
}: {
  standing: VendorStanding;
  onChoose: (vendorId: string) => void;
}): ReactNode {
  const { vendor, balanceMinor } = standing;
  const isCramped = useIsCramped();
  const money = useMoney();
  const roomForName = useScaledBasis(96);
  const lastEntry = vendor.lastEntryAt && formatDay(vendor.lastEntryAt);
  const spokenActivity = lastEntry
    ? `last entry ${lastEntry}`
    : 'no entries yet';

  return (
    <View style={styles.row}>
      <TappableCard
        label={`${vendor.name}, ${describeBalance(balanceMinor, money)}, ${spokenActivity}`}
        onPress={() => onChoose(vendor.id)}
        contentStyle={styles.content}
      >
        {!isCramped && <Initials name={vendor.name} />}
        <WrapRow of="ends" style={styles.words}>
          <View style={[styles.lines, roomForName]}>
            <AppText variant="subtitle">{vendor.name}</AppText>
            <AppText variant="small" tone="secondText">
              {lastEntry ?? 'No entries yet'}
            </AppText>
          </View>
          <View style={[styles.lines, styles.balance]}>
            <BalanceFigure
              balanceMinor={balanceMinor}
              variant="strong"
              besideWidth={isCramped ? 0 : INITIALS_SIZE + space.md}
            />
          </View>
        </WrapRow>
      </TappableCard>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingBottom: space.md },
  content: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  lines: { gap: 2 },
  balance: { maxWidth: '100%', marginStart: 'auto', alignItems: 'flex-end' },
});
