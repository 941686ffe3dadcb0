import { use, useEffect, type ReactNode } from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, TOUCH_TARGET } from '../../theme/sizes';
import { useAppTheme } from '../../theme/themes';
import { WrapRow } from '../layout/WrapRow';
import { CountOverlayContext } from './OverlayHost';

interface OverlayProps {
  kind: 'sheet' | 'dialog';
  /** Without this, neither the backdrop nor Android's back closes it. */
  onDismiss?: () => void;
  buttons?: ReactNode;
  children: ReactNode;
}

/**
 * A card over the dimmed screen, open while it is mounted. Android's back
 * closes it first. It is a plain view and no native modal, so on iOS one can
 * open over another, or just as another closes.
 */
export function Overlay({
  kind,
  onDismiss,
  buttons,
  children,
}: OverlayProps): ReactNode {
  const { palette } = useAppTheme();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const countOverlay = use(CountOverlayContext);

  useEffect(() => {
    countOverlay?.(1);
    return () => countOverlay?.(-1);
  }, [countOverlay]);

  // Paper's Modal does not make way for the keyboard.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  const isSheet = kind === 'sheet';
  const corners = isSheet ? styles.sheet : styles.dialog;
  const card = {
    maxHeight: height - insets.top - insets.bottom - TOUCH_TARGET,
    paddingBottom: isSheet ? insets.bottom : 0,
    backgroundColor: palette.card,
  };

  // The card is our own view, because on iOS Paper splits a style between two of its own.
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Close"
        style={isSheet ? styles.atBottom : styles.inset}
        contentContainerStyle={corners}
      >
        <View style={[styles.card, corners, card]}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {buttons && (
            <WrapRow of="blocks" style={styles.buttons}>
              {buttons}
            </WrapRow>
          )}
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  atBottom: { justifyContent: 'flex-end', marginBottom: 0 },
  inset: { paddingHorizontal: space.lg },
  card: { alignSelf: 'center', width: '100%', maxWidth: 560 },
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  dialog: { borderRadius: radius.tile },
  content: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
  },
  buttons: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
