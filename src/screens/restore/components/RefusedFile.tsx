import type { ReactNode } from 'react';
import { Notice } from '../../../components/ui/Notice';
import { Panel } from '../../../components/ui/Panel';
import { MAX_BACKUP_MEGABYTES } from '../../../domain/limits';
import type { FileProblem } from '../useRestore';

const LOOK_FOR = 'Look for a file whose name starts with "Dueleaf backup".';
const GET_AGAIN = 'Download it again, or choose an earlier backup.';

const EXPLANATIONS: Record<FileProblem, [cause: string, advice: string]> = {
  readFailed: [
    'Could not read this file',
    'If it is in a drive or a chat, download it first. Check that the phone has free space.',
  ],
  empty: ['This file is empty', GET_AGAIN],
  pdf: ['This is a PDF, not a backup', LOOK_FOR],
  notABackup: ['This file is not a Dueleaf backup', LOOK_FOR],
  tooLarge: [
    `This file is over ${MAX_BACKUP_MEGABYTES} MB`,
    'Dueleaf cannot restore one that large.',
  ],
  newerVersion: [
    'This backup was made by a newer Dueleaf',
    'Update the app, and try again.',
  ],
  incomplete: ['This backup is cut short or missing a part', GET_AGAIN],
  damaged: ['This backup has a damaged record', GET_AGAIN],
  repeatedId: ['This backup has the same record twice', GET_AGAIN],
  entryWithoutVendor: [
    'This backup has an entry without its vendor',
    GET_AGAIN,
  ],
};

export function RefusedFile({ problem }: { problem: FileProblem }): ReactNode {
  const [cause, advice] = EXPLANATIONS[problem];
  return (
    <Panel>
      <Notice
        icon="file-alert-outline"
        accent="red"
        title={cause}
        message={`${advice} Nothing has been changed.`}
      />
    </Panel>
  );
}
