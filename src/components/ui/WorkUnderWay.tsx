import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { space } from '../../theme/sizes';
import { AppText } from './AppText';

interface WorkUnderWayProps {
  label: string;
  percentDone: number;
}

export function WorkUnderWay({
  label,
  percentDone,
}: WorkUnderWayProps): ReactNode {
  return (
    <View style={styles.work}>
      <AppText variant="small" tone="secondText">
        {label}: {percentDone}%
      </AppText>
      <View aria-hidden>
        <ProgressBar animatedValue={percentDone / 100} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  work: { gap: space.xs },
});
