import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useScaledBasis } from '../../../components/layout/useScaledBasis';
import { WrapRow } from '../../../components/layout/WrapRow';
import { usePdfSheet } from '../../../components/pdf/usePdfSheet';
import { ActionButton } from '../../../components/ui/ActionButton';
import { AppText } from '../../../components/ui/AppText';
import type { PrintJob } from '../../../documents/printJob';
import { closingSentence, type Statement } from '../../../domain/statement';
import { useMoney } from '../../../state/hooks';

interface StatementActionsProps {
  statement: Statement;
  writePdf: () => PrintJob;
}

/** Who owes whom, and the two ways to get the PDF. */
export function StatementActions({
  statement,
  writePdf,
}: StatementActionsProps): ReactNode {
  const { before, amount, after } = closingSentence(statement, useMoney());
  const pdf = usePdfSheet();
  const half = useScaledBasis(132);
  // With long names in large text, the sentence would leave no room for the statement.
  const maxHeight = useWindowDimensions().height / 5;

  return (
    <>
      <ScrollView alwaysBounceVertical={false} style={{ maxHeight }}>
        <AppText variant="detail" centered>
          {before}
          <AppText variant="emphasis">{amount}</AppText>
          {after}
        </AppText>
      </ScrollView>
      <WrapRow of="blocks">
        <ActionButton
          label="Save PDF"
          icon="download"
          outlined
          busy={pdf.busyWith === 'save'}
          onPress={() => pdf.open('save', writePdf)}
          style={half}
        />
        <ActionButton
          label="Share PDF"
          icon="share-variant"
          busy={pdf.busyWith === 'share'}
          onPress={() => pdf.open('share', writePdf)}
          style={half}
        />
      </WrapRow>
    </>
  );
}
