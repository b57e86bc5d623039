const APP_FILES = ['./index.js', 'App.jsx', 'src/**'];
const NODE_FILES = [
  '*.config.js',
  '__tests__/**',
  'dev/**',
  'e2e/**',
  'scripts/**',
];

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
        'no-restricted-imports': [
          'error',
          {
            paths: [
              {
                name: 'lucide-react-native',
                message:
                  "The index bundles every icon; import 'lucide-react-native/icons/<name>'.",
              },
            ],
            patterns: [
              {
                group: ['**/dev/**'],
                message: 'Stand-ins come through the platform prop.',
              },
            ],
          },
        ],
      },
    },
    { files: NODE_FILES, env: { node: true, browser: true } },
    { files: ['__tests__/**'], env: { jest: true } },
  ],
};
