export interface PrintJob {
  html: string;
  fileName: string;
}
