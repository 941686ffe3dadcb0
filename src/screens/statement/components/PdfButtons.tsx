import type { ReactNode } from 'react';
import { WrapRow } from '../../../components/layout/WrapRow';
import { ActionButton } from '../../../components/ui/ActionButton';
import { useScaledBasis } from '../../../hooks/textSize';
import type { PdfSheet, WritePdf } from '../../../hooks/usePdfSheet';

interface PdfButtonsProps {
  pdf: PdfSheet;
  writePdf: WritePdf;
}

export function PdfButtons({ pdf, writePdf }: PdfButtonsProps): ReactNode {
  const half = useScaledBasis(132);
  return (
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
  );
}
