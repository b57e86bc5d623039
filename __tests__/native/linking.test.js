import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runAutolinking } from '../support/runAutolinking';

const REACT_NATIVE_PACKAGES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/slider',
  'expo',
  'react-native-gesture-handler',
  'react-native-pager-view',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  'react-native-video',
  'react-native-webview',
];
const EXPO_PACKAGES = [
  'expo-asset',
  'expo-file-system',
  'expo-font',
  'expo-gl',
];
const CODEGEN_SPEC_NAMES = [
  'RNCSlider',
  'RNCWebViewSpec',
  'pagerview',
  'rnasyncstorage',
  'rnscreens',
  'rnsvg',
];

describe.each([
  ['android', 'android'],
  ['ios', 'apple'],
])('on %s', (platform, expoPlatform) => {
  test('autolinking finds exactly the intended React Native packages', () => {
    const { dependencies } = runAutolinking('react-native-config', platform);
    expect(Object.keys(dependencies).sort()).toEqual(REACT_NATIVE_PACKAGES);
  });

  test('autolinking finds the Expo modules that the app uses', () => {
    const { modules } = runAutolinking('resolve', expoPlatform);
    expect(modules.map(({ packageName }) => packageName)).toEqual(
      expect.arrayContaining(EXPO_PACKAGES),
    );
  });

  test('codegen writes the sources of the linked libraries', () => {
    const outputDirectory = mkdtempSync(path.join(tmpdir(), 'fourchamber-'));
    const scriptPath = require.resolve(
      'react-native/scripts/generate-codegen-artifacts.js',
    );
    execFileSync(
      process.execPath,
      [scriptPath, '-p', '.', '-t', platform, '-o', outputDirectory],
      { stdio: 'pipe' },
    );
    const generatedPaths = readdirSync(outputDirectory, {
      recursive: true,
    }).join('\n');
    rmSync(outputDirectory, { recursive: true });
    expect(
      CODEGEN_SPEC_NAMES.filter(name => !generatedPaths.includes(name)),
    ).toEqual([]);
  });
});
