const APP_FILES = ['./index.js', 'App.jsx', 'src/**'];
const NODE_FILES = [
  '*.config.js',
  '__tests__/**',
  'dev/**',
  'e2e/**',
  'scripts/**',
];

const DEVELOPMENT_DIRECTORIES = ['__tests__', 'dev', 'e2e', 'scripts'];
const REACT_PACKAGES = [
  'react',
  'react-*',
  '@react-*',
  'expo',
  'expo-*',
  'twrnc',
];

// Each layer lists the directories above it. See docs/architecture.md.
const ABOVE_SCREENS = ['navigation', 'platform'];
const ABOVE_COMPONENTS = [...ABOVE_SCREENS, 'screens'];
const ABOVE_STORE = [
  ...ABOVE_COMPONENTS,
  'components',
  'context',
  'hooks',
  'theme',
];
const ABOVE_DOMAIN = [...ABOVE_STORE, 'redux'];
const ABOVE_MODELS = [...ABOVE_DOMAIN, 'content'];
const ABOVE_LIBRARIES = [...ABOVE_MODELS, 'simulator'];

const matchDirectories = directories =>
  directories.map(directory => `**/${directory}`);

/** An override replaces a rule's options, so every layer repeats the restrictions of the whole app. */
function restrictImports(higherDirectories, { isReactFree = false } = {}) {
  const patterns = [
    {
      group: matchDirectories(DEVELOPMENT_DIRECTORIES),
      message: 'Stand-ins come through the platform prop.',
    },
    {
      group: matchDirectories(higherDirectories),
      message: 'Imports point to lower layers; see docs/architecture.md.',
    },
    {
      group: isReactFree ? REACT_PACKAGES : [],
      message: 'This layer also runs in scripts, without React.',
    },
  ].filter(({ group }) => group.length > 0);
  const paths = [
    {
      name: 'lucide-react-native',
      message:
        "The index bundles every icon; import 'lucide-react-native/icons/<name>'.",
    },
  ];
  return { 'no-restricted-imports': ['error', { paths, patterns }] };
}

const defineLayer = (directories, higherDirectories, options) => ({
  files: directories.map(directory => `src/${directory}/**`),
  rules: restrictImports(higherDirectories, options),
});

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2022: true },
  ignorePatterns: ['/android/', '/ios/', '/dev/dist/', '/test-results/'],
  rules: {
    'no-empty': 'error',
    'no-undef': 'error',
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    // Binary formats, hashes and seeded generators are defined in bit operations.
    'no-bitwise': 'off',
    // Navigator options and list props take render functions.
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: APP_FILES,
      globals: { performance: 'readonly' },
      rules: {
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          'document',
          'window',
          'localStorage',
        ],
        ...restrictImports([]),
      },
    },
    defineLayer(['screens'], ABOVE_SCREENS),
    defineLayer(['components', 'context', 'hooks', 'theme'], ABOVE_COMPONENTS),
    defineLayer(['redux'], ABOVE_STORE, { isReactFree: true }),
    defineLayer(['content', 'simulator'], ABOVE_DOMAIN, { isReactFree: true }),
    defineLayer(
      ['simulator/anatomy', 'simulator/physiology', 'simulator/probe'],
      ABOVE_MODELS,
      { isReactFree: true },
    ),
    defineLayer(['calculation', 'search', 'utils'], ABOVE_LIBRARIES, {
      isReactFree: true,
    }),
    {
      files: ['dev/**', 'e2e/**', 'scripts/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: matchDirectories(['__tests__']) },
        ],
      },
    },
    { files: NODE_FILES, env: { node: true, browser: true } },
    { files: ['__tests__/**'], env: { jest: true } },
  ],
};
