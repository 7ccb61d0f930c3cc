import { type BrowserContextOptions, chromium } from '@playwright/test';
import { AppDriver } from './AppDriver';
import { launchOptions, PHONE } from './chromium';

export type OpenApp = (options?: BrowserContextOptions) => Promise<AppDriver>;

/** Serves a production build for as long as `work` takes. Each app is a fresh install. */
export async function withBuiltApp<T>(
  work: (open: OpenApp) => Promise<T>,
): Promise<T> {
  const { build, preview } = await import('vite');
  await build({ logLevel: 'warn' });
  const server = await preview({ preview: { port: 0 } });
  const browser = await chromium.launch(launchOptions());
  try {
    return await work(async (options) => {
      const baseURL = server.resolvedUrls?.local[0];
      const page = await browser.newPage({ ...PHONE, baseURL, ...options });
      // tsx wraps named functions in this helper, also those sent to the page.
      await page.addInitScript('globalThis.__name = (target) => target');
      await page.goto('/');
      return new AppDriver(page);
    });
  } finally {
    await browser.close();
    await server.close();
  }
}
