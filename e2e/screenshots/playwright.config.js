const baseConfig = require('../../playwright.config');

const VITE_OPTIONS = '--config dev/vite.config.mjs --logLevel error';
const {hostname, port} = new URL(baseConfig.webServer.url);

module.exports = {
  ...baseConfig,
  testDir: '.',
  testMatch: '*.scenes.js',
  timeout: 300000,
  use: {...baseConfig.use, deviceScaleFactor: 1.25},
  // A production build loads and renders faster than the development server.
  webServer: {
    ...baseConfig.webServer,
    cwd: '../..',
    command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS} --host ${hostname} --port ${port} --strictPort`,
  },
  projects: ['ja', 'en'].map(language => ({name: language, use: {language}})),
};
