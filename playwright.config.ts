import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './dev/driver/chromium';

const BUILT = 'http://127.0.0.1:47311';
const DEV = 'http://127.0.0.1:47312';
const on = (url: string): string => `--port ${new URL(url).port} --strictPort`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions: launchOptions(), actionTimeout: 30_000 },
  projects: [
    { name: 'production', testIgnore: 'devServer.*', use: { baseURL: BUILT } },
    { name: 'development', testMatch: 'devServer.*', use: { baseURL: DEV } },
  ],
  webServer: [
    {
      command: `npx vite build && npx vite preview ${on(BUILT)}`,
      url: BUILT,
      timeout: 180_000,
    },
    { command: `npm run dev -- ${on(DEV)}`, url: DEV },
  ],
});
