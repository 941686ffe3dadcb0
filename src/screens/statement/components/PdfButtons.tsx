import type { ReactNode } from 'react';
import { WrapRow } from '../../../components/layout/WrapRow';
import { ActionButton } from '../../../components/ui/ActionButton';
import { useScaledBasis } from '../../../hooks/textSize';
import { usePdfSheet, type WritePdf } from '../../../hooks/usePdfSheet';

export function PdfButtons({ writePdf }: { writePdf: WritePdf }): ReactNode {
  const pdf = usePdfSheet('Try a shorter period.');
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
