import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WrapRow } from '../layout/WrapRow';
import { AmountText } from './AmountText';
import { AppText } from './AppText';

interface FigureLineProps {
  label: string;
  figure: string;
  /** The line that the others lead up to. */
  isResult?: boolean;
}

/** A label, and its figure at the far end of the line. */
export function FigureLine({
  label,
  figure,
  isResult,
}: FigureLineProps): ReactNode {
  return (
    <WrapRow accessible aria-label={`${label} ${figure}`} of="ends">
      <AppText
        variant={isResult ? 'label' : 'detail'}
        tone={isResult ? 'text' : 'secondText'}
      >
        {label}
      </AppText>
      <AmountText variant={isResult ? 'strong' : 'label'} style={styles.figure}>
        {figure}
      </AmountText>
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  figure: { marginStart: 'auto' },
});
