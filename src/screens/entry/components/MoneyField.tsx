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

const OWN_LINE_HEIGHT = TOUCH_TARGET + space.xl;

/** An amount, with a shortcut beside it that fills it in. */
export function MoneyField({
  shortcut,
  hintHeight = 0,
  ...field
}: MoneyFieldProps): ReactNode {
  const money = useMoney();
  // In very large text the shortcut has a line of its own. When it goes, the hint takes that room.
  const isCramped = useIsCramped();
  const freedHeight = isCramped && !shortcut ? OWN_LINE_HEIGHT : 0;
  return (
    <TextField
      hintHeight={hintHeight + freedHeight}
      keyboardType="decimal-pad"
      placeholder={money.plain(0)}
      accessory={
        shortcut && (
          <View style={[styles.shortcut, isCramped && styles.ownLine]}>
            <Pill {...shortcut} />
          </View>
        )
      }
      {...field}
    />
  );
}

const styles = StyleSheet.create({
  shortcut: { alignItems: 'flex-end', paddingEnd: space.sm },
  ownLine: { width: '100%', minHeight: OWN_LINE_HEIGHT },
});
