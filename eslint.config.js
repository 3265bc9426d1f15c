const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const layer = (...names) => names.map((name) => `^(@|(\\.\\./)*\\.\\.)/${name}/`);
const UNSHIPPED = layer('dev', 'test');
const FRAMEWORKS = ['^react', '^@react-', '^expo', '^@expo'];

/** Imports run one way: app → components, hooks → core, and device → core. */
const forbid = (files, sources, more = []) => ({
  files,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { patterns: [{ regex: sources.join('|'), message: 'See docs/architecture.md.' }, ...more] },
    ],
  },
});

module.exports = defineConfig([
  { ignores: ['**/.cache/', '**/.expo/', 'ios/', 'android/', 'test-results/'] },
  expo,
  {
    rules: {
      // The compiler and the test runners resolve every import; these rules would parse each dependency again.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  forbid(['index.ts'], UNSHIPPED),
  forbid(['app/**/*.{ts,tsx}'], [...UNSHIPPED, ...layer('device')]),
  forbid(['{components,hooks,constants}/**/*.{ts,tsx}'], [...UNSHIPPED, ...layer('device', 'app')]),
  forbid(['device/**/*.{ts,tsx}'], [...UNSHIPPED, ...layer('app')]),
  forbid(
    ['core/**/*.ts'],
    [...UNSHIPPED, ...layer('device', 'app', 'components', 'hooks'), ...FRAMEWORKS],
    [{ regex: '^@shopify', allowTypeImports: true, message: 'Skia is handed in; import only its types.' }],
  ),
]);
