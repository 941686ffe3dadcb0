import type { ReactNode } from 'react';
import { WrapRow } from '../../../components/layout/WrapRow';
import { ActionButton } from '../../../components/ui/ActionButton';
import { useScaledBasis } from '../../../hooks/textSize';
import { useOpenScreen } from '../../../navigation/useOpenScreen';

export function AddEntryButtons({ vendorId }: { vendorId: string }): ReactNode {
  const openScreen = useOpenScreen();
  const half = useScaledBasis(108);
  return (
    <WrapRow of="blocks">
      <ActionButton
        label="+ Purchase"
        accent="red"
        onPress={() => openScreen('EntryForm', { vendorId, type: 'purchase' })}
        style={half}
      />
      <ActionButton
        label="+ Payment"
        onPress={() => openScreen('EntryForm', { vendorId, type: 'payment' })}
        style={half}
      />
    </WrapRow>
  );
}
