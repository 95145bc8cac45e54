import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const ENTRY_LAYERS = ['routes', 'http', 'jobs', 'realtime'];

function forbidImports(files, directories) {
  const group = [...directories, 'dev', 'tests', 'benchmarks'].map((name) => `**/${name}/**`);
  const message = 'Imports point one way: routes, jobs, realtime -> services -> policies, db.';
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

export default defineConfig(
  { ignores: ['**/dist', 'src/db/tables.generated.ts'] },
  typescriptEslint.configs.strictTypeChecked,
  {
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true, allowNullish: true },
      ],
    },
  },
  {
    files: ['**/*.ts'],
    ignores: ['tests/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  forbidImports(['src/**'], []),
  forbidImports(['src/services/**'], ENTRY_LAYERS),
  forbidImports(['src/{db,integrations}/**'], [...ENTRY_LAYERS, 'services', 'policies']),
  forbidImports(['src/{policies,schemas}/**'], [...ENTRY_LAYERS, 'services', 'db']),
  {
    // supertest types a response body as `any`.
    files: ['tests/**'],
    rules: {
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-call': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
      '@typescript-eslint/restrict-template-expressions': 'off',
    },
  },
  { files: ['**/*.js'], extends: [typescriptEslint.configs.disableTypeChecked] },
);
