const baseConfig = require('../../playwright.config');

module.exports = {
  ...baseConfig,
  testDir: '.',
  testMatch: '*.scenes.js',
  timeout: 300000,
  use: {...baseConfig.use, deviceScaleFactor: 2},
  projects: ['ja', 'en'].map(language => ({name: language, use: {language}})),
};
