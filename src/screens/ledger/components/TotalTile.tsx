import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AmountText } from '../../../components/ui/AmountText';
import { AppText } from '../../../components/ui/AppText';
import { Panel } from '../../../components/ui/Panel';
import { useMoney } from '../../../state/hooks';
import { radius, space } from '../../../theme/sizes';
import { useAppTheme } from '../../../theme/themes';
import type { Accent } from '../../../theme/tones';

interface TotalTileProps {
  label: string;
  accent: Accent;
  minor: number;
}

export function TotalTile({ label, accent, minor }: TotalTileProps): ReactNode {
  const { palette } = useAppTheme();
  const amount = useMoney().withSymbol(minor);
  return (
    <Panel
      accessible
      aria-label={`${label} ${amount}`}
      style={[styles.tile, { borderStartColor: palette[accent] }]}
    >
      <AppText variant="label" tone="secondText">
        {label}
      </AppText>
      <AmountText variant="strong">{amount}</AmountText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '46%',
    maxWidth: '100%',
    gap: 2,
    padding: space.md,
    borderRadius: radius.tile,
    borderStartWidth: 4,
  },
});
