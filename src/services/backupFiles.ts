/** Backups and the safety copy, as files. A text here has one character for each byte. */
export interface BackupFiles {
  /** Gives an unused path, beside where such a file will end up. */
  newPath(kind: 'backup' | 'safetyCopy'): Promise<string>;
  append(path: string, text: string): Promise<void>;
  /** It can give fewer bytes than asked for. It also reads a picked file's address. */
  read(path: string, position: number, length: number): Promise<string>;
  sizeOf(path: string): Promise<number>;
  /** Lets the user choose a file. Gives its address, or null after a cancel. */
  pick(): Promise<string | null>;
  /** Copies a picked file in among the app's working files, and gives its path. */
  copyIn(address: string): Promise<string>;
  /** Makes a finished file the safety copy, and only then removes the one before. */
  keepAsSafetyCopy(path: string): Promise<void>;
  findSafetyCopy(): Promise<string | null>;
  removeSafetyCopy(): Promise<void>;
}
