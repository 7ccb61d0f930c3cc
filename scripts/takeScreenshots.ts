import sharp from 'sharp';
import { type OpenApp, withBuiltApp } from '../dev/driver/withBuiltApp';

// Writes the README's images, from a generated history.

const OUTPUT_DIRECTORY = 'docs/images';
const SEED = 1;
const PIXEL_RATIO = 1.5;
const GAP_PIXELS = 24;
const ANIMATION_DELAY_MS = 600;

async function captureScreens(
  openApp: OpenApp,
  colorScheme: 'light' | 'dark',
): Promise<Buffer[]> {
  const app = await openApp({ colorScheme, deviceScaleFactor: PIXEL_RATIO });
  const { page } = app;
  const captureScreen = async (): Promise<Buffer> => {
    await page.waitForTimeout(ANIMATION_DELAY_MS);
    return page.screenshot({ style: '#panel { display: none }' });
  };

  await app.generate('twoYears', SEED);
  await app.importAll();
  const list = await captureScreen();
  await app.openNight(app.rows.nth(2));
  await app.press('Got it');
  const timeline = await captureScreen();
  await app.press('Night detail');
  const detail = await captureScreen();
  await app.press('Back', 'Back', 'Patterns');
  const patterns = await captureScreen();
  return [list, timeline, detail, patterns];
}

async function writeImageRow(images: Buffer[], path: string): Promise<void> {
  await sharp(images, {
    join: { across: images.length, shim: GAP_PIXELS, background: '#00000000' },
  })
    .png({ palette: true })
    .toFile(path);
}

void withBuiltApp(async (openApp) => {
  for (const colorScheme of ['light', 'dark'] as const) {
    const images = await captureScreens(openApp, colorScheme);
    await writeImageRow(
      images,
      `${OUTPUT_DIRECTORY}/screens-${colorScheme}.png`,
    );
  }
});
