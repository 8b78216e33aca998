const {defineConfig} = require('@playwright/test');
const {findChromium} = require('./e2e/support/chromium');

const port = process.env.PREVIEW_PORT ?? 5199;

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  fullyParallel: true,
  timeout: 120000,
  expect: {timeout: 20000},
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: {width: 390, height: 844},
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 45000,
    // An emulated GPU is several times slower than none.
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-software-rasterizer'],
    },
  },
  webServer: {
    command: `npm run dev -- --host 127.0.0.1 --port ${port} --strictPort`,
    url: `http://127.0.0.1:${port}`,
  },
});
