import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  TextField,
  type TextFieldProps,
} from '../../../components/forms/TextField';
import { Pill } from '../../../components/ui/Pill';
import type { EntryValues } from '../../../domain/entryRules';
import { useIsCramped } from '../../../hooks/textSize';
import { useMoney } from '../../../state/hooks';
import { space, TOUCH_TARGET } from '../../../theme/sizes';

export interface Shortcut {
  label: string;
  onPress: () => void;
}

interface MoneyFieldProps extends TextFieldProps<EntryValues> {
  shortcut: Shortcut | undefined;
}

/** An amount, with a shortcut beside it that fills it in. */
export function MoneyField({ shortcut, ...field }: MoneyFieldProps): ReactNode {
  const money = useMoney();
  // In very large text the shortcut has a line of its own, which stays when it goes.
  const isCramped = useIsCramped();
  return (
    <TextField
      keyboardType="decimal-pad"
      placeholder={money.plain(0)}
      accessory={
        <View style={[styles.shortcut, isCramped && styles.ownLine]}>
          {shortcut && <Pill {...shortcut} />}
        </View>
      }
      {...field}
    />
  );
}

const styles = StyleSheet.create({
  shortcut: { alignItems: 'flex-end', paddingEnd: space.sm },
  ownLine: { width: '100%', minHeight: TOUCH_TARGET + space.xl },
});
