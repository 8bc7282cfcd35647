import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';

export type AppOptions = {
  hasLargestText: boolean;
  /** A console error that contains this text does not fail the test. */
  expectedErrorText: string | undefined;
};

/** Every test fails on a console error, and on a request for anything but the preview's files. */
export const test = baseTest.extend<AppOptions & { app: AppDriver }>({
  hasLargestText: [false, { option: true }],
  expectedErrorText: [undefined, { option: true }],
  app: async ({ page, baseURL, hasLargestText, expectedErrorText }, provideFixture) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(`uncaught error: ${error.message}`));
    page.on('console', (message) => {
      if (expectedErrorText && message.text().includes(expectedErrorText)) return;
      if (message.type() === 'error') errors.push(`console error: ${message.text()}`);
    });
    page.on('request', (request) => {
      if (new URL(request.url()).origin !== baseURL)
        errors.push(`external request: ${request.url()}`);
    });
    await provideFixture(new AppDriver(page, hasLargestText));
    expect(errors).toEqual([]);
  },
});
