import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp from 'sharp';
import mark from '../src/assets/mark.json';

const { size, ground, shapes } = mark;
const ANDROID = 'android/app/src/main/res/drawable';
const IOS = 'ios/Nightlanes/Images.xcassets/AppIcon.appiconset';
const SCRATCH = 'build/icons';
/** A launcher may cut away all but a 66 dp circle of the 108 dp icon. */
const ADAPTIVE = { size: 108, scale: 0.68 };

function write(path: string, text: string): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, `${text}\n`);
}

function svg(cornerShare: number): string {
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}" width="1024" height="1024">`,
    `  <rect width="${size}" height="${size}" rx="${size * cornerShare}" fill="${ground}"/>`,
    ...shapes.map(({ d, fill }) => `  <path fill="${fill}" d="${d}"/>`),
    '</svg>',
  ].join('\n');
}

function vectorDrawable(colour?: string): string {
  const { scale } = ADAPTIVE;
  const margin = ((ADAPTIVE.size - size * scale) / 2).toFixed(2);
  return [
    '<vector xmlns:android="http://schemas.android.com/apk/res/android"',
    `  android:width="${ADAPTIVE.size}dp" android:height="${ADAPTIVE.size}dp"`,
    `  android:viewportWidth="${ADAPTIVE.size}" android:viewportHeight="${ADAPTIVE.size}">`,
    `  <group android:scaleX="${scale}" android:scaleY="${scale}" android:translateX="${margin}" android:translateY="${margin}">`,
    ...shapes.map(
      ({ d, fill }) =>
        `    <path android:fillColor="${colour ?? fill}" android:pathData="${d}" />`,
    ),
    '  </group>',
    '</vector>',
  ].join('\n');
}

async function main(): Promise<void> {
  write('dev/browser/mark.svg', svg(0.225));
  write(`${ANDROID}/ic_launcher_foreground.xml`, vectorDrawable());
  write(`${ANDROID}/ic_launcher_monochrome.xml`, vectorDrawable('#FFFFFF'));
  write(`${SCRATCH}/square.svg`, svg(0));
  // The App Store refuses an icon with an alpha channel.
  await sharp(`${SCRATCH}/square.svg`).removeAlpha().toFile(`${IOS}/icon.png`);
  // prettier-ignore
  execFileSync('npx', [
    'react-native-bootsplash', 'generate', `${SCRATCH}/square.svg`,
    '--platforms', 'android,ios',
    '--background', ground,
    '--logo-width', '128',
    '--assets-output', SCRATCH,
  ], { stdio: 'inherit' });
  rmSync(SCRATCH, { recursive: true });
}

void main();
