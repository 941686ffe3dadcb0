import type { ReactNode } from 'react';
import { WrapRow } from '../../../components/layout/WrapRow';
import { AppText } from '../../../components/ui/AppText';
import { Panel } from '../../../components/ui/Panel';
import { describeBalance } from '../../../domain/wording';
import { useMoney } from '../../../state/hooks';
import { space } from '../../../theme/sizes';
import { useAppTheme } from '../../../theme/themes';

export function OpeningRow({
  balanceMinor,
}: {
  balanceMinor: number;
}): ReactNode {
  const { palette } = useAppTheme();
  const balance = describeBalance(balanceMinor, useMoney());
  return (
    <Panel
      accessible
      aria-label={`Opening balance, ${balance}`}
      style={{ marginTop: space.md, backgroundColor: palette.muted }}
    >
      <WrapRow of="ends">
        <AppText variant="label">Opening balance</AppText>
        <AppText variant="small" tone="secondText">
          {balance}
        </AppText>
      </WrapRow>
    </Panel>
  );
}
