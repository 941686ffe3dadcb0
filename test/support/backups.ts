import { readFileSync } from 'node:fs';
import { tap } from './user';

/** Two vendors and two entries, backed up on 6 Jan 2027. Every later release must restore it as it is. */
export const BACKUP_V1 = readFileSync(
  require.resolve('../fixtures/backup-v1.jsonl'),
  'latin1',
);

export async function pickFile(phone, text, button = 'Restore a backup') {
  phone.backupFiles.picked = text;
  await tap(button);
}
