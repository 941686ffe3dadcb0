import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/sizes';
import { ActionButton } from '../ui/ActionButton';
import { Notice, type NoticeProps } from '../ui/Notice';

interface BlankListProps extends NoticeProps {
  action?: { label: string; onPress: () => void };
}

/** What a list shows with no rows: why, and the next step. */
export function BlankList({ action, ...notice }: BlankListProps): ReactNode {
  return (
    <View style={styles.blank}>
      <Notice {...notice} />
      {action && <ActionButton {...action} style={styles.action} />}
    </View>
  );
}

export function NothingMatches({
  label,
  onClear,
}: {
  label: string;
  onClear: () => void;
}): ReactNode {
  return (
    <BlankList
      icon="magnify"
      title="Nothing matches"
      action={{ label, onPress: onClear }}
    />
  );
}

const styles = StyleSheet.create({
  blank: { gap: space.lg, paddingVertical: space.xxl },
  action: { alignSelf: 'center', flexGrow: 0, paddingHorizontal: space.xxl },
});
