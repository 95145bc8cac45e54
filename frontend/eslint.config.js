/** Type-aware lint rules, and the import directions between the app's layers. */
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** Directories of `src/`, highest layer first. Only types may be imported from a higher layer. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['context', 'sync', 'store'],
  ['services', 'device'],
  ['api', 'styles', 'utils'],
];

const BACKEND_IMPORTS = {
  regex: '^(\\.\\./)+backend/',
  message: 'The app reaches the server only through its API.',
};

const DEVELOPMENT_IMPORTS = {
  regex: '^(\\.\\.?/)+(dev|tests)/',
  message: 'Production code must not import dev/ or tests/.',
};

/** Built-ins that the compiler, Node and Chromium accept, and that Hermes does not guarantee. */
const UNSUPPORTED_BUILT_INS = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try'],
  RegExp: ['escape'],
  crypto: ['getRandomValues', 'randomUUID', 'subtle'],
};

const HERMES_MESSAGE = 'Hermes, the engine on a phone, may not have it.';

/** Rejects code that works in Jest and the browser preview, and fails on a phone. */
const NATIVE_RUNTIME_RULES = {
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message: HERMES_MESSAGE },
    ...Object.entries(UNSUPPORTED_BUILT_INS).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message: HERMES_MESSAGE })),
    ),
  ],
  'no-restricted-globals': [
    'error',
    'Buffer',
    'document',
    'localStorage',
    'location',
    'navigator',
    'window',
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'JSXElement[openingElement.name.name="Sheet"] JSXOpeningElement[name.name=/^(Text|Search)Field$/] > JSXAttribute[name.name="value"]',
      message: 'Move this input and its state into a child component of Sheet; see Sheet.tsx.',
    },
    {
      selector:
        'JSXExpressionContainer LogicalExpression[operator="&&"] > .left:matches([name=/^count$|Count$/], [property.name=/^(count|length|size)$|Count$/])',
      message: 'Compare the count with 0. A rendered 0 outside Text is an error on a phone.',
    },
  ],
};

function restrictImports(files, patterns) {
  return { files, rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] } };
}

function restrictLayerImports(directories, higherDirectories) {
  const higherLayerImports = {
    regex: `^(\\.\\./)+(${higherDirectories.join('|')})(/|$)`,
    allowTypeImports: true,
    message: `${directories.join(', ')} may import only types from ${higherDirectories.join(', ')}.`,
  };
  return restrictImports(
    directories.map((directory) => `src/${directory}/**`),
    [BACKEND_IMPORTS, DEVELOPMENT_IMPORTS, higherLayerImports],
  );
}

module.exports = defineConfig(
  globalIgnores(['src/api', '**/dist', '**/.expo', 'android', 'ios']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      // The compiler checks these, and the rules would parse every imported package again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  restrictImports(['**/*.{ts,tsx}'], [BACKEND_IMPORTS]),
  restrictImports(['index.ts', 'App.tsx', 'src/**'], [BACKEND_IMPORTS, DEVELOPMENT_IMPORTS]),
  LAYERS.slice(1).map((directories, index) =>
    restrictLayerImports(directories, LAYERS.slice(0, index + 1).flat()),
  ),
  { files: ['index.ts', 'App.tsx', 'src/**'], rules: NATIVE_RUNTIME_RULES },
  {
    files: ['tests/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-call': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
      '@typescript-eslint/unbound-method': 'off',
    },
  },
);
