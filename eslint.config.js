import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import typescript from 'typescript-eslint';

const SOURCE = ['{apps,packages}/*/src/**/*.{ts,tsx}'];

/** Each part, with the parts that it may not import. */
const FORBIDDEN_PARTS = {
  'packages/domain': ['packages/api', 'apps'],
  'packages/api': ['apps'],
  'apps/mobile': ['apps/server', 'apps/web'],
  'apps/server': ['apps/mobile', 'apps/web'],
  'apps/web': ['apps/mobile', 'apps/server'],
};

/** The phone app's layers, top first. A layer imports only those below it. */
const PHONE_LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store'],
  ['sync'],
  ['services'],
  ['repositories'],
  ['db'],
  ['theme', 'config', 'types', 'i18n'],
].map((layer) => layer.map((folder) => `apps/mobile/src/${folder}`));

const zones = [
  ...Object.entries(FORBIDDEN_PARTS).map(([part, from]) => ({ target: `${part}/src`, from })),
  ...PHONE_LAYERS.slice(1).map((target, above) => ({
    target,
    from: PHONE_LAYERS.slice(0, above + 1).flat(),
  })),
];

const banImports = (files, group, message) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', 'data', 'test-results', 'apps/mobile/{android,ios}']),
  expo,
  {
    settings: {
      'import/resolver': {
        typescript: { project: ['{apps,packages}/*/tsconfig.json'], noWarnOnMultipleProjects: true },
      },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      // These parse every dependency, to find what the type check already finds.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: SOURCE,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      ...Object.assign({}, ...typescript.configs.recommendedTypeChecked.map((config) => config.rules)),
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  banImports(['packages/domain/src/**'], ['react', 'react-*', 'node:*', 'axios'], 'The rules are pure.'),
  banImports(
    ['apps/mobile/src/{sync,repositories}/**'],
    ['react', 'react-*', 'expo', 'expo-*'],
    'Sync and storage also run under Node.',
  ),
);
