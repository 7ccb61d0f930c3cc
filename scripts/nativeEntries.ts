import { readFileSync } from 'node:fs';
import app from '../app.json';

const IOS = 'ios/Nightlanes';
const ANDROID = 'android/app/src/main';
const KOTLIN = `${ANDROID}/java/app/nightlanes`;

const setting = (key: string, value: string): string =>
  `<key>${key}</key> ${value}`;
const permission = (name: string): string =>
  `<uses-permission android:name="android.permission.${name}"`;

/** What a phone needs, and no tool that runs without its SDK would miss. */
const REQUIRED: Record<string, string[]> = {
  [`${IOS}/Info.plist`]: [
    setting('NSHealthShareUsageDescription', '<string>Nightlanes'),
    setting('NSHealthUpdateUsageDescription', '<string>Nightlanes'),
    setting('UIAppFonts', '<array> <string>Bitter-Bold.ttf'),
    setting('UILaunchStoryboardName', '<string>BootSplash'),
    '$(PRODUCT_MODULE_NAME).SceneDelegate',
  ],
  [`${IOS}/Nightlanes.entitlements`]: [
    setting('com.apple.developer.healthkit', '<true/>'),
    setting('com.apple.developer.healthkit.background-delivery', '<true/>'),
  ],
  [`${IOS}/PrivacyInfo.xcprivacy`]: [
    setting('NSPrivacyCollectedDataTypes', '<array/>'),
    setting('NSPrivacyTracking', '<false/>'),
  ],
  [`${IOS}/AppDelegate.swift`]: [
    'initializeReactHost(',
    'try excludeStorageFromBackup()',
    'isExcludedFromBackup = true',
    'RNBootSplash.initWithStoryboard("BootSplash"',
  ],
  [`${IOS}/SceneDelegate.swift`]: [`withModuleName: "${app.name}"`],
  [`${IOS}.xcodeproj/project.pbxproj`]: [
    'CODE_SIGN_ENTITLEMENTS = Nightlanes/Nightlanes.entitlements;',
    'PRODUCT_BUNDLE_IDENTIFIER = "app.nightlanes";',
    `MARKETING_VERSION = ${app.version};`,
    'SceneDelegate.swift in Sources */,',
    'Bitter-Bold.ttf in Resources */,',
    'BootSplash.storyboard in Resources */,',
    'PrivacyInfo.xcprivacy in Resources */,',
  ],
  'android/build.gradle': ['minSdkVersion = 26'],
  'android/app/build.gradle': [
    'applicationId "app.nightlanes"',
    `versionName "${app.version}"`,
    'main.assets.srcDirs += "../../src/assets"',
    'findProperty("NIGHTLANES_STORE_FILE")',
  ],
  'android/app/src/release/AndroidManifest.xml': [
    `${permission('INTERNET')} tools:node="remove"`,
  ],
  [`${ANDROID}/AndroidManifest.xml`]: [
    permission('health.READ_SLEEP'),
    permission('health.READ_HEALTH_DATA_HISTORY'),
    permission('health.READ_HEALTH_DATA_IN_BACKGROUND'),
    'android:allowBackup="false"',
    'android:dataExtractionRules="@xml/data_extraction_rules"',
    'android:theme="@style/BootTheme"',
    'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
    'android:targetActivity=".PrivacyActivity"',
    'android.permission.START_VIEW_PERMISSION_USAGE',
    'android.intent.action.VIEW_PERMISSION_USAGE',
    'android.intent.category.HEALTH_PERMISSIONS',
  ],
  [`${ANDROID}/res/xml/data_extraction_rules.xml`]: [
    'cloud-backup',
    'device-transfer',
  ].map(
    (copy) =>
      `<${copy}> ${['root', 'file', 'database'].map((domain) => `<exclude domain="${domain}" path="." />`).join(' ')}`,
  ),
  [`${KOTLIN}/MainActivity.kt`]: [
    'HealthConnectPermissionDelegate.setPermissionDelegate(this)',
    'RNBootSplash.init(this, R.style.BootTheme)',
    `getMainComponentName(): String = "${app.name}"`,
  ],
  [`${KOTLIN}/PrivacyActivity.kt`]: ['assets.open("privacy.json")'],
  'node_modules/react-native-health-connect/android/src/main/java/dev/matinzd/healthconnect/permissions/PermissionUtils.kt':
    ['ReactPermission(AccessType.READ, "ReadHealthDataHistory")'],
};

const FORBIDDEN: Record<string, string[]> = {
  [`${ANDROID}/AndroidManifest.xml`]: ['INTERNET', 'permission.health.WRITE'],
  'android/app/build.gradle': ['signingConfigs.debug'],
};

/** Without comments, and with all white space as single spaces. */
function codeOf(path: string): string {
  return readFileSync(path, 'utf8')
    .replace(/<!--[^]*?-->|^\s*\/\/.*/gm, '')
    .replace(/\s+/g, ' ');
}

function breaches(
  entries: Record<string, string[]>,
  wanted: boolean,
): string[] {
  return Object.entries(entries).flatMap(([path, texts]) =>
    texts
      .filter((text) => codeOf(path).includes(text) !== wanted)
      .map((text) => `${path} ${wanted ? 'lacks' : 'must not hold'} ${text}`),
  );
}

export function entryFaults(): string[] {
  return [...breaches(REQUIRED, true), ...breaches(FORBIDDEN, false)];
}
