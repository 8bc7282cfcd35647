import { defineConfig } from '@playwright/test';
import type { AppOptions } from './e2e/support/fixtures';
import { getLaunchOptions } from './scripts/chromium';

const PORT = Number(process.env.PREVIEW_PORT ?? 4173);

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 1024, height: 1366 },
};

const APPEARANCES = {
  light: { colorScheme: 'light' },
  dark: { colorScheme: 'dark' },
  largest: { colorScheme: 'light', hasLargestText: true },
} as const;

/** One project for each viewport and appearance, such as `phone-dark` or `small-largest`. */
const screenProjects = Object.entries(VIEWPORTS).flatMap(([viewportName, viewport]) =>
  Object.entries(APPEARANCES).map(([appearanceName, appearance]) => ({
    name: `${viewportName}-${appearanceName}`,
    testDir: 'e2e/screens',
    use: { viewport, ...appearance, reducedMotion: 'reduce' as const },
  })),
);

export default defineConfig<AppOptions>({
  timeout: 300_000,
  fullyParallel: true,
  forbidOnly: true,
  // A test is idle for part of its time, while it waits for frames and for the press guard.
  workers: '150%',
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    launchOptions: getLaunchOptions(),
    hasTouch: true,
    actionTimeout: 30_000,
  },
  expect: { timeout: 30_000 },
  webServer: { command: `sirv dist/preview --host 127.0.0.1 --port ${PORT} --quiet`, port: PORT },
  projects: [
    { name: 'flows', testDir: 'e2e/flows', use: { viewport: VIEWPORTS.phone } },
    ...screenProjects,
  ],
});
