import { chromium } from '@playwright/test';
import { text } from 'node:stream/consumers';
import type { Plugin } from 'vite';
import { findChromium, printToPdf } from './chromium.mts';

async function print(html: string): Promise<Buffer> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    return await printToPdf(browser, html);
  } finally {
    await browser.close();
  }
}

/** Answers `PUT /print` with a PDF of the HTML sent. Another site's page cannot send a PUT. */
export function printPlugin(): Plugin {
  return {
    name: 'print-pdf',
    configureServer({ middlewares, config }) {
      middlewares.use('/print', async (request, response, next) => {
        if (request.method !== 'PUT') {
          return next();
        }
        try {
          const pdf = await print(await text(request));
          response
            .writeHead(200, { 'Content-Type': 'application/pdf' })
            .end(pdf);
        } catch (error) {
          config.logger.error(String(error));
          response.writeHead(500).end(String(error));
        }
      });
    },
  };
}
