import { existsSync, readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { version } from '../../package.json';
import { FONT_FAMILIES } from '../../src/theme/typography';
import { runAutolinking } from '../support/runAutolinking';

const manifest = readFileSync(
  'android/app/src/main/AndroidManifest.xml',
  'utf8',
);
const buildScript = readFileSync('android/app/build.gradle', 'utf8');

function readLibraryManifests() {
  const reactNativeDirectories = Object.values(
    runAutolinking('react-native-config', 'android').dependencies,
  ).map(({ platforms }) => platforms.android.sourceDir);
  const expoDirectories = runAutolinking('resolve', 'android').modules.flatMap(
    ({ projects }) => projects.map(({ sourceDir }) => sourceDir),
  );
  return [...reactNativeDirectories, ...expoDirectories]
    .map(directory => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map(manifestPath => readFileSync(manifestPath, 'utf8'));
}

test('INTERNET is the only permission that the app and its packages keep', () => {
  const elements = [manifest, ...readLibraryManifests()]
    .join('\n')
    .match(/<uses-permission[^>]*>/g);
  const getPermission = element => element.match(/permission\.(\w+)/)[1];
  const removedPermissions = elements
    .filter(element => element.includes('tools:node="remove"'))
    .map(getPermission);
  const keptPermissions = elements
    .map(getPermission)
    .filter(permission => !removedPermissions.includes(permission));
  expect(new Set(keptPermissions)).toEqual(new Set(['INTERNET']));
});

test('backup is off', () => {
  expect(manifest).toContain('android:allowBackup="false"');
});

test('the orientation is not locked', () => {
  expect(manifest).toContain('android:screenOrientation="unspecified"');
});

test('a release is signed with the keystore that the environment names', () => {
  expect(buildScript).toMatch(
    /System\.getenv\('FOURCHAMBER_KEYSTORE_PATH'\)[\s\S]*signingConfig signingConfigs\.release/,
  );
});

test('no build type names the debug key', () => {
  expect(buildScript).not.toMatch(/signingConfigs\.debug|debug\.keystore/);
});

test('the version is that of package.json', () => {
  expect(buildScript).toContain(`versionName "${version}"`);
});

test('every font of the theme is embedded', () => {
  const expectedFiles = Object.values(FONT_FAMILIES).map(
    family => `${family}.ttf`,
  );
  expect(readdirSync('android/app/src/main/assets/fonts').sort()).toEqual(
    expectedFiles.sort(),
  );
});
