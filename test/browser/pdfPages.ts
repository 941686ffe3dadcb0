import { extractText, getDocumentProxy } from 'unpdf';

/** The words on each page of a PDF. */
export async function pdfPages(bytes) {
  const { text } = await extractText(
    await getDocumentProxy(new Uint8Array(bytes)),
  );
  return text.map(page => page.replace(/\s+/g, ' '));
}
