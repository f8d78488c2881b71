import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const API_PORT = process.env.E2E_API_PORT ?? '5011';
const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '5183';
const API_URL = `http://127.0.0.1:${API_PORT}`;
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
const SERVER_START_TIMEOUT_MS = 180_000;
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Undefined selects the browser of `npx playwright install chromium`. */
function findChromium(): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return (
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.flatMap(name => directories.map(directory => path.join(directory, name))).find(
      existsSync,
    )
  );
}

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 1180, height: 1000 },
    timezoneId: 'Europe/Berlin',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    // Without a GPU, software compositing is twice as fast as an emulated one.
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu-compositing'] },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testMatch: 'screenshots.ts',
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: [
    {
      name: 'api',
      command: [
        'directory=$(mktemp -d)',
        `trap 'rm -r "$directory"' EXIT`,
        'trap exit TERM',
        'DATABASE_URL="sqlite:///$directory/streets.sqlite" npm run dev:api',
      ].join('; '),
      cwd: '../..',
      env: { PORT: API_PORT },
      url: `${API_URL}/health`,
      timeout: SERVER_START_TIMEOUT_MS,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
    },
    {
      name: 'preview',
      command: 'npm run preview',
      cwd: '..',
      env: { PREVIEW_PORT, PREVIEW_API_URL: API_URL, PREVIEW_WATCH: '0' },
      url: PREVIEW_URL,
      timeout: SERVER_START_TIMEOUT_MS,
    },
  ],
});
