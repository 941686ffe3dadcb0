import type { ReactNode } from 'react';
import { AppText } from '../ui/AppText';
import { Overlay } from './Overlay';
import { takeSpokenFocus } from './takeSpokenFocus';

interface SheetProps {
  title: string;
  onDismiss: () => void;
  buttons?: ReactNode;
  children: ReactNode;
}

export function Sheet({
  title,
  onDismiss,
  buttons,
  children,
}: SheetProps): ReactNode {
  return (
    <Overlay kind="sheet" onDismiss={onDismiss} buttons={buttons}>
      <AppText
        ref={takeSpokenFocus}
        accessible
        role="heading"
        variant="title"
        numberOfLines={2}
      >
        {title}
      </AppText>
      {children}
    </Overlay>
  );
}
