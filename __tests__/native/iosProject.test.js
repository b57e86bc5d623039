import { readFileSync } from 'node:fs';
import plist from '@expo/plist';
import { version } from '../../package.json';
import { FONT_FAMILIES } from '../../src/theme/typography';

const readPlist = file =>
  plist.parse(readFileSync(`ios/Fourchamber/${file}`, 'utf8'));
const info = readPlist('Info.plist');
const privacyManifest = readPlist('PrivacyInfo.xcprivacy');
const project = readFileSync(
  'ios/Fourchamber.xcodeproj/project.pbxproj',
  'utf8',
);

test('the app asks for no permission', () => {
  expect(
    Object.keys(info).filter(key => key.endsWith('UsageDescription')),
  ).toEqual([]);
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(privacyManifest).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
  });
});

test('the privacy manifest gives reasons for the four API categories that the libraries use', () => {
  const categories = privacyManifest.NSPrivacyAccessedAPITypes.map(
    ({ NSPrivacyAccessedAPIType }) =>
      NSPrivacyAccessedAPIType.replace('NSPrivacyAccessedAPICategory', ''),
  );
  expect(categories.sort()).toEqual([
    'DiskSpace',
    'FileTimestamp',
    'SystemBootTime',
    'UserDefaults',
  ]);
});

test('the app targets iPhone and iPad', () => {
  expect(project).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
});

test('landscape is enabled', () => {
  expect(info.UISupportedInterfaceOrientations).toContain(
    'UIInterfaceOrientationLandscapeLeft',
  );
});

test('the app adopts the scene life cycle, without which an Xcode 27 build crashes at launch', () => {
  expect(info).toHaveProperty('UIApplicationSceneManifest');
});

test('the version is that of package.json', () => {
  expect(info.CFBundleShortVersionString).toBe(version);
});

test('every font of the theme is embedded', () => {
  expect(info.UIAppFonts).toEqual(
    Object.values(FONT_FAMILIES).map(family => `${family}.ttf`),
  );
});

test('the build writes a source map, which keeps debug information out of the bytecode', () => {
  expect(readFileSync('ios/.xcode.env', 'utf8')).toMatch(
    /^export SOURCEMAP_FILE=/m,
  );
});
