export type SheetPurpose = 'share' | 'save';

/** The app's files and the system's share sheet. */
export interface Sharer {
  /** Where saved PDFs go, as the user knows it, if that is outside the app. */
  publicFolderName(): string | null;
  /** Moves a finished file to where it can be shared, and gives its new path. */
  stage(finishedPath: string, fileName: string): Promise<string>;
  /** Copies a staged file to the public folder, or else to the app's own. */
  keepCopy(stagedPath: string, fileName: string): Promise<void>;
  /** Rejects on a failure and not on a cancel. It may never settle. */
  openSheet(stagedPath: string, purpose: SheetPurpose): Promise<void>;
  /** Gives false if the sheet is known to have been cancelled. */
  openBackupSheet(stagedPath: string): Promise<boolean>;
  remove(path: string): Promise<void>;
  /** Removes what was rendered, staged or picked. Like each removal, it rejects if a file remains. */
  removeWorkingFiles(): Promise<void>;
  removeSavedFiles(): Promise<void>;
}
