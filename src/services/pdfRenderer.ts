import type { PageSetup } from '../documents/paper';

export interface PdfRenderer {
  pageSetup: PageSetup;
  /**
   * Prints HTML on A4 to a working file, and gives its path.
   * It can do one job at a time, so wait for one before starting the next.
   */
  render(html: string): Promise<string>;
}
