import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { space } from '../../theme/sizes';
import { ToastCard } from '../ui/ToastCard';
import { UndoButton } from '../ui/UndoButton';
import { AboveKeyboard } from './AboveKeyboard';

const ButtonsHeightContext = createContext<((height: number) => void) | null>(
  null,
);

/** Keeps toasts above a screen's buttons whenever that screen is in front. */
export function useToastsAbove(buttonsHeight: number): void {
  const setButtonsHeight = use(ButtonsHeightContext);
  // The screen that tells of a crash stands outside the navigator.
  const navigation = use(NavigationContext);
  useEffect(() => {
    const report = (): void => setButtonsHeight?.(buttonsHeight);
    if (navigation?.isFocused()) {
      report();
    }
    return navigation?.addListener('focus', report);
  }, [buttonsHeight, navigation, setButtonsHeight]);
}

// The library would keep a hidden toast off screen, where a screen reader finds it.
const config: ToastConfig = {
  undoable: ({ isVisible, text1 }) =>
    isVisible && (
      <ToastCard message={text1}>
        <UndoButton />
      </ToastCard>
    ),
  success: ({ isVisible, text1 }) => isVisible && <ToastCard message={text1} />,
  error: ({ isVisible, text1 }) =>
    isVisible && <ToastCard isError message={text1} />,
};

export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const [buttonsHeight, setButtonsHeight] = useState(0);
  const marginBottom = useSafeAreaInsets().bottom + buttonsHeight;
  return (
    <>
      <ButtonsHeightContext value={setButtonsHeight}>
        {children}
      </ButtonsHeightContext>
      <AboveKeyboard style={[StyleSheet.absoluteFill, styles.layer]}>
        <View style={[styles.layer, { marginBottom }]}>
          <Toast
            config={config}
            position="bottom"
            bottomOffset={space.sm}
            avoidKeyboard={false}
            swipeable={false}
          />
        </View>
      </AboveKeyboard>
    </>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
});
