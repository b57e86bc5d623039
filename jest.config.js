const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const BABEL_TRANSFORM = iosPreset.transform['\\.[jt]sx?$'];
const ASSET_TRANSFORM = require.resolve(
  'jest-expo/src/preset/assetFileTransformer.js',
);

// Packages that publish ES modules or Flow, which Jest cannot load untransformed.
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'expo',
  'immer',
  'lucide-react-native',
  'react-native',
  'react-redux',
  'standard-navigation',
  'three',
];

const sharedOptions = {
  transform: {
    '/node_modules/three/.*\\.js$':
      '<rootDir>/__tests__/support/esbuildTransformer.js',
    '\\.m?[jt]sx?$': BABEL_TRANSFORM,
    '\\.(bin|glb|jpg|mp4|png|ttf)$': ASSET_TRANSFORM,
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGE_PREFIXES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
  // A global is slow to reach inside Jest's sandbox, and the simulator's curves use Math heavily.
  sandboxInjectedGlobals: ['Math'],
  modulePathIgnorePatterns: ['<rootDir>/dev/dist/'],
};

function createNodeProject(displayName) {
  return {
    ...sharedOptions,
    displayName,
    testMatch: [`<rootDir>/__tests__/${displayName}/**/*.test.js`],
  };
}

function createScreenProject(displayName, { watchPlugins, ...preset }) {
  return {
    ...preset,
    ...sharedOptions,
    displayName,
    testMatch: ['<rootDir>/__tests__/screens/**/*.test.jsx'],
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
    ],
    // Animations and timeouts advance only when a test says so, whatever the machine's speed.
    fakeTimers: { enableGlobally: true },
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setupScreenTests.js'],
  };
}

module.exports = {
  // The first test of a file pays for transforming every module that it loads lazily.
  testTimeout: 180_000,
  projects: [
    createNodeProject('logic'),
    createNodeProject('native'),
    createScreenProject('ios', iosPreset),
    createScreenProject('android', androidPreset),
  ],
};
