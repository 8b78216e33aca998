import {createRequire} from 'node:module';
import {text as readText} from 'node:stream/consumers';

const require = createRequire(import.meta.url);
const {findChromium} = require('../e2e/support/chromium');

async function printPdf(html) {
  const {chromium} = await import('@playwright/test');
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu'],
  });
  try {
    const page = await browser.newPage({
      javaScriptEnabled: false,
      offline: true,
    });
    await page.setContent(html);
    return await page.pdf({format: 'A4', printBackground: true});
  } finally {
    await browser.close();
  }
}

function addPrintRoute(server) {
  server.middlewares.use('/print-pdf', async (request, response, next) => {
    try {
      const pdf = await printPdf(await readText(request));
      response.setHeader('Content-Type', 'application/pdf');
      response.end(pdf);
    } catch (error) {
      next(error);
    }
  });
}

/** A Vite plugin that answers HTML posted to /print-pdf with an A4 PDF. */
export default {
  name: 'pdf-printer',
  configureServer: addPrintRoute,
  configurePreviewServer: addPrintRoute,
};
