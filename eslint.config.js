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

const SHIPPED = ['index.ts', '{app,components,constants,core,device,hooks}/**/*.{ts,tsx}'];

/** Each ban has names that may not be used as globals, and selectors for what may not be written at all. */
const NETWORK = {
  message: 'Only device/drive-network.ts may use the network. See docs/privacy.md.',
  globals: [],
  syntax: [
    'Identifier[name=/^(fetch|XMLHttpRequest|WebSocket|EventSource|sendBeacon|Networking)$/]',
    'Identifier[name=/^(downloadFileAsync|uploadAsync|(create)?(UploadTask|DownloadTask|DownloadResumable))$/]',
    'ImportSpecifier[imported.name="downloadAsync"]',
    'MemberExpression[property.name="upload"]:not([object.name="cloud"])',
    'Literal[value=/^(https?|wss?):/]',
    'TemplateElement[value.raw=/^(https?|wss?):/]',
  ],
};
const WAY_TO_DRIVE = { ...NETWORK, syntax: ['Literal[value=/drive-network$/]'] };
const NOT_IN_HERMES = {
  message: 'Hermes, the phones’ engine, lacks this.',
  globals: [
    'WebAssembly',
    'SharedArrayBuffer',
    'Atomics',
    'FinalizationRegistry',
    'Iterator',
    'crypto',
    'Buffer',
  ],
  syntax: [
    'MemberExpression[property.name=/^(toSorted|fromAsync|transferToFixedLength|throwIfAborted)$/]',
    'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
    'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
    // Iterator helpers, as in `map.values().filter(…)`.
    'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name=/^(map|filter|flatMap|find|some|every|reduce|forEach|take|drop|toArray)$/]',
    'Literal[regex.flags=/v/]',
  ],
};

const ban = (files, ...bans) => ({
  files,
  rules: {
    'no-restricted-globals': [
      'error',
      ...bans.flatMap(({ globals, message }) => globals.map((name) => ({ name, message }))),
    ],
    'no-restricted-syntax': [
      'error',
      ...bans.flatMap(({ syntax, message }) => syntax.map((selector) => ({ selector, message }))),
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
  ban(SHIPPED, NOT_IN_HERMES, NETWORK, WAY_TO_DRIVE),
  ban(['device/sync-store.ts'], NOT_IN_HERMES, NETWORK),
  ban(['device/drive-network.ts', 'dev/{phone,contract}/**/*.{ts,tsx}'], NOT_IN_HERMES),
  forbid(['index.ts'], UNSHIPPED),
  forbid(['app/**/*.{ts,tsx}'], [...UNSHIPPED, ...layer('device')]),
  forbid(['{components,hooks,constants}/**/*.{ts,tsx}'], [...UNSHIPPED, ...layer('device', 'app')]),
  forbid(['device/**/*.{ts,tsx}'], [...UNSHIPPED, ...layer('app')]),
  ...CORE_FLOORS.flatMap((floor, level) => floor.map((part) => inCore(part, level))),
]);
