import type { ReactNode } from 'react';
import { useScaledBasis } from '../../hooks/textSize';
import { ActionButton } from '../ui/ActionButton';
import { Notice, type NoticeProps } from '../ui/Notice';
import { Overlay } from './Overlay';
import { takeSpokenFocus } from './takeSpokenFocus';

interface ConfirmDialogProps extends NoticeProps {
  verb: string;
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  verb,
  busy,
  onConfirm,
  onCancel,
  accent = 'red',
  ...notice
}: ConfirmDialogProps): ReactNode {
  const half = useScaledBasis(96);
  const buttons = (
    <>
      <ActionButton
        label="Cancel"
        outlined
        disabled={busy}
        onPress={onCancel}
        style={half}
      />
      <ActionButton
        label={verb}
        accent={accent}
        busy={busy}
        onPress={onConfirm}
        style={half}
      />
    </>
  );
  return (
    <Overlay
      kind="dialog"
      onDismiss={busy ? undefined : onCancel}
      buttons={buttons}
    >
      <Notice titleRef={takeSpokenFocus} accent={accent} {...notice} />
    </Overlay>
  );
}
