/** Each entry lists the directories that `target` must not import. */
const importZones = [
  { target: ['./src', './functions/src', './packages'], from: ['./dev'] },
  { target: ['./packages'], from: ['./src', './functions/src'] },
  { target: ['./functions/src'], from: ['./src'] },
  { target: ['./src'], from: ['./functions/src'] },
  {
    target: ['./src/!(platform)/**', './src/App.tsx'],
    from: ['./src/platform'],
  },
  { target: ['./src/components', './src/hooks'], from: ['./src/screens'] },
  {
    target: [
      './src/store',
      './src/sync',
      './src/api',
      './src/services',
      './src/notifications',
      './src/monitor',
    ],
    from: ['./src/screens', './src/components', './src/hooks'],
  },
];

const lucideBarrel = {
  name: 'lucide-react-native',
  message: 'Metro does not tree-shake; import the single icon.',
};

const vendorPackages = [
  '@hookform/resolvers/yup',
  'firebase/firestore',
  'firebase/firestore/lite',
].map(name => ({
  name,
  message: 'Import it from src/vendor, or release builds get a second copy.',
}));

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', 'ios/', 'android/', 'coverage/', 'test-results/'],
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
  },
  rules: {
    curly: ['error', 'all'],
    'import/no-restricted-paths': ['error', { zones: importZones }],
    'no-restricted-imports': ['error', { paths: [lucideBarrel] }],
  },
  overrides: [
    {
      files: ['index.js', 'src/**'],
      excludedFiles: ['src/vendor/*'],
      rules: {
        'no-restricted-imports': [
          'error',
          { paths: [lucideBarrel, ...vendorPackages] },
        ],
      },
    },
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: ['*.test.ts', '*.test.tsx', '**/testing/**', 'e2e/**'],
      env: { jest: true, node: true },
      rules: {
        'import/no-restricted-paths': 'off',
        '@typescript-eslint/explicit-function-return-type': 'off',
      },
    },
  ],
};
