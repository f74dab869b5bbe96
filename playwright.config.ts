import { defineConfig } from '@playwright/test';
import {
  API_PORT,
  API_URL,
  findChromium,
  getDatabaseUrl,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/environment';

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--no-first-run',
      ],
    },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance' },
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 400_000 },
    { name: 'benchmarks', testDir: 'benchmarks', timeout: 1_800_000 },
  ],
  webServer: [
    {
      command: 'poetry -C server run python -m dev --reset',
      url: `${API_URL}/health`,
      timeout: 180_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
      env: {
        HOST: '127.0.0.1',
        PORT: String(API_PORT),
        PUBLIC_URL: API_URL,
        DATABASE_URL: getDatabaseUrl(),
        REDIS_KEY_PREFIX: `ikemori-e2e-${API_PORT}`,
        MEDIA_DIRECTORY: `dev/.data/e2e-${API_PORT}/media`,
      },
    },
    {
      command: `serve dev/dist-web --single --no-clipboard --no-compression --no-request-logging --listen tcp://127.0.0.1:${PREVIEW_PORT}`,
      url: PREVIEW_URL,
      env: { NO_UPDATE_CHECK: '1' },
    },
  ],
});
