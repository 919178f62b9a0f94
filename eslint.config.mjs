import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TOOLING = ['dev', 'test', 'e2e', 'bench', 'scripts'];
const ADAPTERS = ['api', 'modules'];
const VIEWS = ['screens', 'components', 'navigation', 'hooks', 'theme'];

const REACT_PACKAGES = {
  regex: '^(react|react-i18next|@?react-native.*|@react-navigation/.*)$',
  message: 'This layer must not depend on React or React Native.',
};

/** Forbids `files` to import from the top-level `directories`. */
function restrictImports(files, directories, ...packagePatterns) {
  const directoryPattern = {
    regex: `^(\\.\\.?/)+(${[...TOOLING, ...directories].join('|')})/`,
    message: 'Imports run one way: screens, stores, services, db, types. See docs/architecture.md.',
  };
  return {
    files,
    rules: {
      'no-restricted-imports': ['error', { patterns: [directoryPattern, ...packagePatterns] }],
    },
  };
}

export default defineConfig(
  { ignores: ['build/', 'android/'] },
  js.configs.recommended,
  typescript.configs.recommended,
  reactHooks.configs.flat.recommended,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      'no-console': 'error',
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'no-restricted-globals': [
        'error',
        {
          checkGlobalObject: true,
          globals: [
            {
              name: 'URL',
              message: "React Native's URL misreads hostnames. Use the WHATWG parser.",
            },
            {
              name: 'fetch',
              message: 'fetch stalls while timers are paused. Use a client in api/.',
            },
            { name: 'FinalizationRegistry', message: 'Hermes lacks it.' },
          ],
        },
      ],
      // TypeScript's libraries up to ES2020 declare these. tsc rejects the APIs of test/hermes/missingApis.ts.
      'no-restricted-properties': [
        'error',
        ...['DisplayNames', 'Locale', 'PluralRules', 'RelativeTimeFormat'].map(property => ({
          object: 'Intl',
          property,
          message: 'Hermes lacks it.',
        })),
      ],
    },
  },
  restrictImports(['src/**'], ADAPTERS),
  restrictImports(['index.js', 'src/{api,modules}/**'], []),
  restrictImports(['src/{screens,components,navigation,hooks}/**'], [...ADAPTERS, 'db']),
  restrictImports(['src/stores/**'], [...ADAPTERS, ...VIEWS, 'db']),
  restrictImports(['src/services/**'], [...ADAPTERS, ...VIEWS, 'stores'], REACT_PACKAGES),
  restrictImports(['src/db/**'], [...ADAPTERS, ...VIEWS, 'stores', 'services'], REACT_PACKAGES),
  restrictImports(
    ['src/{types,utils,i18n}/**'],
    [...ADAPTERS, ...VIEWS, 'stores', 'services', 'db'],
    REACT_PACKAGES,
  ),
);
