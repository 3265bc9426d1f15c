const { readdirSync } = require('node:fs');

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

/** From the top down. A part of `core/` imports only from the floors below its own, types included. */
const CORE_FLOORS = [
  ['pegline'],
  ['sync', 'backup', 'recovery', 'widget'],
  ['scanning', 'books', 'exhibitions', 'voice', 'merge'],
  ['pictures'],
  ['library'],
  ['pro'],
  ['storage'],
  ['services'],
  ['pixels'],
  ['base'],
];

const unplaced = readdirSync(`${__dirname}/core`).filter(
  (name) => !CORE_FLOORS.flat().includes(name.split('.')[0]),
);
if (unplaced.length > 0) throw new Error(`Give core/${unplaced[0]} a floor in eslint.config.js.`);

function inCore(part, level) {
  const barred = CORE_FLOORS.slice(0, level + 1)
    .flat()
    .filter((other) => other !== part);
  const { files, rules } = forbid(
    [`core/${part}.ts`, `core/${part}/**/*.ts`],
    [...UNSHIPPED, ...layer('device', 'app', 'components', 'hooks'), '^@/core/', ...FRAMEWORKS],
    [{ regex: '^@shopify', allowTypeImports: true, message: 'Skia is handed in; import only its types.' }],
  );
  const zones = barred.map((other) => ({
    target: './core',
    from: [`./core/${other}`, `./core/${other}.ts`],
  }));
  const floors = zones.length > 0 && {
    'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
  };
  return { files, rules: { ...rules, ...floors } };
}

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
  ...CORE_FLOORS.flatMap((floor, level) => floor.map((part) => inCore(part, level))),
]);
