import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../theme/sizes';

/** A field calls this with its view when it gets the focus or grows, and with null on blur. */
export const KeepInViewContext = createContext<
  ((field: View | null) => void) | null
>(null);

/** A screen's scrolling cards. The focused field stays in view as the keyboard opens. */
export function ScrollBody({ children }: { children: ReactNode }): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focusedField = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });

  const keepInView = useCallback((field: View | null) => {
    focusedField.current = field;
    if (!field || !content.current || viewport.current.height === 0) {
      return;
    }
    field.measureLayout(content.current, (_left, top, _width, height) => {
      const leastScroll = top + height + space.sm - viewport.current.height;
      if (viewport.current.top < leastScroll || viewport.current.top > top) {
        const y = Math.min(top, Math.max(leastScroll, 0));
        scroller.current?.scrollTo({ y, animated: false });
      }
    });
  }, []);

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewport.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        keepInView(focusedField.current);
      }}
    >
      <View ref={content} collapsable={false} style={styles.content}>
        <KeepInViewContext value={keepInView}>{children}</KeepInViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, padding: space.lg },
});
