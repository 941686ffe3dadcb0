import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { PrintJob } from '../documents/pagedDocument';
import type { PageSetup } from '../documents/paper';
import type { SheetPurpose } from '../services/sharer';
import { showError, showSuccess } from '../services/toasts';
import { useStoreDispatch } from '../state/hooks';
import { makePdf } from '../state/thunks/makePdf';
import { useServices } from './useServices';
import { useTask } from './useTask';

export type WritePdf = (setup: PageSetup) => PrintJob;

export interface PdfSheet {
  /** What a file is being made for, if one is. */
  busyWith: SheetPurpose | null;
  open: (purpose: SheetPurpose, write: WritePdf) => void;
}

function nextFrame(): Promise<void> {
  return new Promise(resolve =>
    requestAnimationFrame(() => setTimeout(resolve, 0)),
  );
}

/** Makes a PDF and opens the system's share sheet on it. */
export function usePdfSheet(adviceIfTooSlow: string): PdfSheet {
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const { pdfRenderer, sharer } = useServices();
  const task = useTask('Could not make the PDF, try again');
  const [lastPurpose, setLastPurpose] = useState<SheetPurpose>('share');

  function offer(path: string, purpose: SheetPurpose): void {
    const folder = sharer.publicFolderName();
    if (purpose === 'save' && folder) {
      showSuccess(`Saved in ${folder}`);
    }
    // Someone who has left the screen no longer wants to send this file.
    if (navigation.isFocused()) {
      // Not awaited: the sheet may never answer, and the button would stay busy.
      sharer
        .openSheet(path, purpose)
        .catch(() => showError('Could not share the PDF, try again'));
    }
  }

  function open(purpose: SheetPurpose, write: WritePdf): void {
    task.run(async () => {
      setLastPurpose(purpose);
      // Writing a long document holds up the screen, so the progress is drawn first.
      await nextFrame();
      const pdf = await dispatch(
        makePdf(write(pdfRenderer.pageSetup), purpose),
      );
      if (pdf === 'tookTooLong') {
        showError(`Making the PDF took too long. ${adviceIfTooSlow}`);
      } else if (pdf !== 'bookDeleted') {
        offer(pdf.path, purpose);
      }
    });
  }

  return { busyWith: task.isBusy ? lastPurpose : null, open };
}
