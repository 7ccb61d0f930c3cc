import { test as base, expect } from '@playwright/test';
import { AppDriver } from '../../dev/driver/AppDriver';

export { expect };

/** Each test also fails on a console error or warning, or on a request to elsewhere. */
export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page, context, baseURL }, run) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on(
      'console',
      (message) =>
        ['error', 'warning'].includes(message.type()) &&
        faults.push(message.text()),
    );
    context.on(
      'request',
      (request) =>
        request.url().startsWith(baseURL) || faults.push(request.url()),
    );
    await page.goto('/');
    await run(new AppDriver(page));
    expect(faults).toEqual([]);
  },
});

export function upload(name, contents) {
  return {
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(contents),
  };
}

export function historyFile(samples, timeZone = 'UTC') {
  const dated = samples.map((sample) => ({
    ...sample,
    start: new Date(sample.start),
    end: new Date(sample.end),
  }));
  return upload('history.json', JSON.stringify({ timeZone, samples: dated }));
}

/** Imports samples, or the generated history of that name. */
export async function startWith(app, history, timeZone?) {
  await (typeof history === 'string'
    ? app.generate(history)
    : app.load(historyFile(history, timeZone)));
  await app.importAll();
}

export async function openDetail(app, index = 0) {
  await app.openNight(app.rows.nth(index));
  await app.press('Night detail');
}

export const text = (app, words) =>
  app.page.getByText(words).filter({ visible: true });
