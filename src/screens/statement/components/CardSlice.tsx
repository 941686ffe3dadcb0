import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Panel } from '../../../components/ui/Panel';

interface CardSliceProps {
  part: 'top' | 'middle' | 'bottom';
  children: ReactNode;
}

/** The statement looks like one card, but a list has to draw it in slices. */
export function CardSlice({ part, children }: CardSliceProps): ReactNode {
  return (
    <Panel
      style={[
        styles.slice,
        part !== 'top' && styles.openAbove,
        part !== 'bottom' && styles.openBelow,
      ]}
    >
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  slice: { gap: 0 },
  openAbove: {
    paddingTop: 0,
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  openBelow: {
    paddingBottom: 0,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
});
