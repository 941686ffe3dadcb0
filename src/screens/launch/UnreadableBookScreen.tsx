import type { ReactNode } from 'react';
import { FaultScreen } from '../../components/layout/FaultScreen';
import { ActionButton } from '../../components/ui/ActionButton';
import { PickBackupButton } from '../../components/ui/PickBackupButton';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { useStoreDispatch, useStoreSelector } from '../../state/hooks';
import type { BookProblem } from '../../state/storage/format';
import { openBook } from '../../state/thunks/launch';
import { RestoreCopyButton } from './components/RestoreCopyButton';

const EXPLANATIONS: Record<BookProblem, { title: string; message: string }> = {
  readFailed: {
    title: 'Could not open your book',
    message:
      "The phone's storage did not answer. Nothing has been changed. If trying again does not help, restart the phone.",
  },
  damaged: {
    title: 'Part of your book is damaged',
    message:
      'Dueleaf cannot read all of it, so the totals could be wrong. The book has been left just as it is.',
  },
  incomplete: {
    title: 'Part of your book is missing',
    message:
      'Dueleaf cannot find all of it, so the totals could be wrong. The rest has been left just as it is.',
  },
  lost: {
    title: 'Your book is missing',
    message:
      "The phone's storage no longer holds it. Restore it from Dueleaf's own copy, or from a backup.",
  },
  newerVersion: {
    title: 'Update Dueleaf to open your book',
    message:
      'It was saved by a newer version of the app. Nothing has been changed.',
  },
};

export function UnreadableBookScreen(): ReactNode {
  const dispatch = useStoreDispatch();
  const openScreen = useOpenScreen();
  const status = useStoreSelector(state => state.book.status);
  if (status === 'unopened' || status === 'opening' || status === 'open') {
    return null;
  }
  return (
    <FaultScreen {...EXPLANATIONS[status]}>
      <ActionButton label="Try again" onPress={() => dispatch(openBook())} />
      {status !== 'newerVersion' && (
        <>
          <RestoreCopyButton />
          <PickBackupButton />
        </>
      )}
      <ActionButton
        label="Delete all data"
        accent="red"
        outlined
        onPress={() => openScreen('DeleteAll')}
      />
    </FaultScreen>
  );
}
