import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import { relative } from 'node:path';
import { entryFaults } from './nativeEntries';

const OUT = 'build/native';
const HERMES_BUILDS: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64',
  darwin: 'osx',
};
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMES_BUILDS[process.platform]}-bin/hermesc`;
const NOT_FOR_PHONES =
  /^(dev|e2e|bench|scripts|__tests__|node_modules\/react-native-web)\//;

const ON_BOTH = [
  '@react-native-async-storage/async-storage',
  'react-native-bootsplash',
  'react-native-gesture-handler',
  'react-native-localize',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  'react-native-worklets',
];
const ONLY_ON = {
  ios: [
    '@kingstinct/react-native-healthkit',
    '@react-native-healthkit/core',
    'react-native-nitro-modules',
  ],
  android: ['react-native-background-fetch', 'react-native-health-connect'],
};
type Platform = keyof typeof ONLY_ON;

function reactNative(command: string): string {
  return execFileSync('npx', ['react-native', ...command.split(' ')], {
    encoding: 'utf8',
  });
}

function bundleFaults(platform: Platform): string[] {
  const bundle = `${OUT}/${platform}.js`;
  reactNative(
    `bundle --platform ${platform} --dev false --minify false --entry-file index.js --bundle-output ${bundle} --sourcemap-output ${bundle}.map`,
  );
  execFileSync(HERMESC, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${bundle}.hbc`,
    bundle,
  ]);
  const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')) as {
    sources: string[];
  };
  const unlinked = ONLY_ON[platform === 'ios' ? 'android' : 'ios'];
  return sources
    .map((source) => relative('.', source))
    .filter(
      (path) =>
        NOT_FOR_PHONES.test(path) ||
        unlinked.some((name) => path.startsWith(`node_modules/${name}/`)),
    )
    .map((path) => `The ${platform} bundle holds ${path}`);
}

function linkFaults(platform: Platform): string[] {
  const { dependencies } = JSON.parse(
    reactNative(`config --platform ${platform}`),
  );
  const linked = Object.keys(dependencies).filter(
    (name) => dependencies[name].platforms[platform],
  );
  const expected = [...ON_BOTH, ...ONLY_ON[platform]];
  return [
    ...expected
      .filter((name) => !linked.includes(name))
      .map((name) => `${name} is not linked on ${platform}`),
    ...linked
      .filter((name) => !expected.includes(name))
      .map((name) => `${name} must not be linked on ${platform}`),
  ];
}

rmSync(OUT, { recursive: true, force: true });
mkdirSync(OUT, { recursive: true });
const faults = entryFaults();
for (const platform of ['ios', 'android'] as const) {
  console.log(`${platform}: bundle, Hermes, autolinking and codegen`);
  faults.push(...bundleFaults(platform), ...linkFaults(platform));
  reactNative(`codegen --platform ${platform} --outputPath ${OUT}/${platform}`);
}
console.log(faults.join('\n') || 'No faults found.');
process.exitCode = faults.length > 0 ? 1 : 0;
