import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { IconButton, Searchbar } from 'react-native-paper';
import { useIsCramped } from '../../hooks/textSize';
import { radius, space, TOUCH_TARGET } from '../../theme/sizes';
import { MAX_TEXT_SCALE, textStyles } from '../../theme/textStyles';
import { useAppTheme } from '../../theme/themes';

export interface SearchBoxProps {
  label: string;
  query: string;
  onChange: (query: string) => void;
  autoFocus?: boolean;
  style?: ViewStyle;
  /** A button to stand beside the box. */
  children?: ReactNode;
}

export function SearchBox({
  label,
  query,
  onChange,
  autoFocus,
  style,
  children,
}: SearchBoxProps): ReactNode {
  const { palette } = useAppTheme();
  const isCramped = useIsCramped();
  // Paper's own is smaller than a touch target, and is spoken even while hidden.
  const clearButton = query !== '' && (
    <IconButton
      icon="close"
      size={20}
      accessibilityLabel="Clear text"
      onPress={() => onChange('')}
      style={styles.clear}
    />
  );
  return (
    <View style={[styles.row, style]}>
      <Searchbar
        role="searchbox"
        aria-label={label}
        placeholder={isCramped ? 'Search' : label}
        placeholderTextColor={palette.secondText}
        value={query}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        right={() => clearButton}
        style={[styles.box, { borderColor: palette.border }]}
        inputStyle={[styles.input, { color: palette.text }]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  box: { flex: 1, borderRadius: radius.card, borderWidth: 1 },
  input: { ...textStyles.body, minHeight: TOUCH_TARGET },
  clear: { width: TOUCH_TARGET, height: TOUCH_TARGET, margin: 0 },
});
