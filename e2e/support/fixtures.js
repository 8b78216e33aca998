import {expect, test as baseTest} from '@playwright/test';
import PreviewApp from './PreviewApp';

export {expect};

/** Provides `app`, and fails a test in which the page logs an error. */
export const test = baseTest.extend({
  language: ['en', {option: true}],
  app: async ({page, language}, provideFixture) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    page.on('console', message => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });
    await provideFixture(new PreviewApp(page, language));
    expect(errors).toEqual([]);
  },
});
