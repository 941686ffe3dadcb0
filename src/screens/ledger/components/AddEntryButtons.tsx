import type { ReactNode } from 'react';
import { useOpenScreen } from '../../../app/navigation/useOpenScreen';
import { useScaledBasis } from '../../../components/layout/useScaledBasis';
import { WrapRow } from '../../../components/layout/WrapRow';
import { ActionButton } from '../../../components/ui/ActionButton';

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
