import {test as baseTest} from '../support/fixtures';

const VIEWPORTS = {
  small: {width: 320, height: 640},
  phone: {width: 390, height: 844},
  tablet: {width: 820, height: 1180},
};
const viewportNames =
  process.env.VIEWPORTS?.split(',') ?? Object.keys(VIEWPORTS);
const TRANSITION_TIME_MS = 700;
const SETTLE_TIME_MS = 350;

/** Provides `captureScreen(name)`, which saves the page at each viewport, light and dark. */
export const test = baseTest.extend({
  captureScreen: async ({page, language}, provideFixture) => {
    await provideFixture(async name => {
      await page.evaluate(() => document.fonts.ready);
      await page.waitForTimeout(TRANSITION_TIME_MS);
      for (const viewportName of viewportNames) {
        await page.setViewportSize(VIEWPORTS[viewportName]);
        // Chromium drops a colour scheme's change event if the resize is still rendering.
        await page.waitForTimeout(SETTLE_TIME_MS);
        for (const colorScheme of ['dark', 'light']) {
          await page.emulateMedia({colorScheme});
          await page.waitForTimeout(SETTLE_TIME_MS);
          await page.screenshot({
            path: `screenshots/${viewportName}/${name}.${language}.${colorScheme}.png`,
          });
        }
      }
      await page.setViewportSize(VIEWPORTS.phone);
    });
  },
});
