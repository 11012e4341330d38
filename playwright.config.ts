import { defineConfig } from '@playwright/test';
import which from 'which';
import { API_PORT, PREVIEW_PORT } from './e2e/support/ports';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };

const SCREENSHOT_PROJECTS = [
  { name: 'screenshots-390-light', use: { viewport: PHONE } },
  { name: 'screenshots-390-dark', use: { viewport: PHONE, colorScheme: 'dark' } },
  { name: 'screenshots-360-light', use: { viewport: SMALL_PHONE } },
  { name: 'screenshots-360-dark', use: { viewport: SMALL_PHONE, colorScheme: 'dark' } },
  { name: 'screenshots-large-text', use: { viewport: PHONE, fontScale: 2 } },
  { name: 'screenshots-tablet', use: { viewport: { width: 820, height: 1180 } } },
] as const;

export default defineConfig<{ fontScale: number }>({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: PHONE,
    deviceScaleFactor: 2,
    isMobile: true,
    hasTouch: true,
    timezoneId: 'America/New_York',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
  },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys' },
    ...SCREENSHOT_PROJECTS.map((project) => ({ ...project, testDir: 'e2e/screenshots' })),
  ],
  webServer: [
    {
      command: 'npx tsc -p tsconfig.dev.json && node dist-dev/dev/sample.main.js',
      cwd: 'server',
      env: { HOST: '127.0.0.1', PORT: API_PORT, SAMPLE_SCHEMA: 'sample_browser_tests' },
      url: `http://127.0.0.1:${API_PORT}/health`,
      timeout: 300_000,
    },
    {
      command: `npx expo export --platform web --output-dir dist dev && npx http-server dev/dist -a 127.0.0.1 -p ${PREVIEW_PORT} --silent`,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      url: `http://127.0.0.1:${PREVIEW_PORT}`,
      timeout: 600_000,
    },
  ],
});

function findChromium(): string {
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  const path = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path)
    throw new Error(`None of ${names.join(', ')} is on PATH. Set CHROMIUM_PATH to the browser's executable.`);
  return path;
}
