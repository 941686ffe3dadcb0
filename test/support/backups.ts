import { readFileSync } from 'node:fs';

/** Two vendors and two entries, backed up on 6 Jan 2027. Every later release must restore it as it is. */
export const BACKUP_V1 = readFileSync(
  require.resolve('../fixtures/backup-v1.jsonl'),
  'latin1',
);
