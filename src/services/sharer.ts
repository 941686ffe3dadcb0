export type SheetPurpose = 'share' | 'save';

/** The app's PDF files and the system's share sheet. */
export interface Sharer {
  /** Moves a rendered file to where it can be shared, and gives its new path. */
  stage(renderedPath: string, fileName: string): Promise<string>;
  /** Copies a staged file to the app's documents folder. */
  keepCopy(stagedPath: string, fileName: string): Promise<void>;
  /** Rejects on a failure and not on a cancel. It may never settle. */
  openSheet(stagedPath: string, purpose: SheetPurpose): Promise<void>;
  remove(path: string): Promise<void>;
  /** For launch: keeps the folders out of cloud backups and clears old working files. */
  prepareFolders(): Promise<void>;
  /** Removes every PDF in the app's folders, and rejects if one remains. */
  removeAllPdfs(): Promise<void>;
}
