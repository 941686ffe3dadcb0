import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, TOUCH_TARGET } from '../../theme/sizes';
import { useAppTheme } from '../../theme/themes';
import { AppText } from './AppText';
import { Glyph } from './Glyph';

interface ToastCardProps {
  message?: string;
  isError?: boolean;
  /** A button to stand after the message. */
  children?: ReactNode;
}

export function ToastCard({
  message,
  isError,
  children,
}: ToastCardProps): ReactNode {
  const { palette } = useAppTheme();
  const tone = isError ? 'onFill' : 'onToast';
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: isError ? palette.red : palette.toast },
      ]}
    >
      <View style={styles.words}>
        {isError && <Glyph name="alert-circle" tone={tone} />}
        <AppText
          role="alert"
          variant="label"
          tone={tone}
          style={styles.message}
        >
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

// What lies under a toast keeps working.
const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    marginHorizontal: space.lg,
    borderRadius: radius.card,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});
