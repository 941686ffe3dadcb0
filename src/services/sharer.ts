export type SheetPurpose = 'share' | 'save';

/** The app's PDF files and the system's share sheet. */
export interface Sharer {
  /** Where saved PDFs go, as the user knows it, if that is outside the app. */
  publicFolderName(): string | null;
  /** Moves a rendered file to where it can be shared, and gives its new path. */
  stage(renderedPath: string, fileName: string): Promise<string>;
  /** Copies a staged file to the public folder, or else to the app's own. */
  keepCopy(stagedPath: string, fileName: string): Promise<void>;
  /** Rejects on a failure and not on a cancel. It may never settle. */
  openSheet(stagedPath: string, purpose: SheetPurpose): Promise<void>;
  remove(path: string): Promise<void>;
  /** Removes what was rendered or staged. Like each removal, it rejects if a file remains. */
  removeWorkingFiles(): Promise<void>;
  removeSavedPdfs(): Promise<void>;
}
