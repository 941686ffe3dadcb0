import type { Browser } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser'];

export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const onPath = PATH.split(delimiter).flatMap(folder =>
    NAMES.map(name => join(folder, name)),
  );
  const found = (CHROMIUM_PATH ? [CHROMIUM_PATH] : onPath).find(path =>
    existsSync(path),
  );
  if (!found) {
    throw new Error(
      'Chromium was not found, and PDFs need it. Put `chromium` on PATH, or set CHROMIUM_PATH to its program.',
    );
  }
  return found;
}

/** Prints as Android does: the size and margins come from the page's CSS. */
export async function printToPdf(
  browser: Browser,
  html: string,
): Promise<Buffer> {
  const page = await browser.newPage({ offline: true });
  try {
    await page.setContent(html);
    return await page.pdf({ preferCSSPageSize: true });
  } finally {
    await page.close();
  }
}
