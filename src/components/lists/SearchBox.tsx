import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View, type ViewStyle } from 'react-native';
import { IconButton } from 'react-native-paper';
import { space, TOUCH_TARGET } from '../../theme/sizes';
import { MAX_TEXT_SCALE } from '../../theme/textStyles';
import { useAppTheme } from '../../theme/themes';
import { fieldStyles } from '../forms/fieldStyles';
import { Glyph } from '../ui/Glyph';

interface SearchBoxProps {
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
  const colors = { backgroundColor: palette.card, borderColor: palette.border };
  return (
    <View style={[styles.row, style]}>
      <View style={[fieldStyles.outline, styles.box, colors]}>
        <Glyph name="magnify" tone="secondText" size={22} />
        <TextInput
          role="searchbox"
          aria-label={label}
          placeholder={label}
          placeholderTextColor={palette.secondText}
          value={query}
          onChangeText={onChange}
          autoFocus={autoFocus}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={[fieldStyles.input, styles.input, { color: palette.text }]}
        />
        {query !== '' && (
          <IconButton
            icon="close"
            size={20}
            accessibilityLabel="Clear text"
            onPress={() => onChange('')}
            style={styles.clear}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  box: { flex: 1, paddingStart: space.md },
  input: { paddingHorizontal: space.sm },
  clear: { width: TOUCH_TARGET, height: TOUCH_TARGET, margin: 0 },
});
