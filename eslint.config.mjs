import javascript from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const NO_DEV_CODE = {
  regex: '(^|/)(dev|test)/|^@poluchka/(dev|test)',
  message: 'Production code receives fakes as arguments from a dev entry.',
};
const NO_FIREBASE = {
  regex: '^@?firebase',
  message: 'Firebase is accessed only from app/src/services and functions.',
};
const NO_APP = {
  regex: '^(react|expo)|^@poluchka/app|\\.\\./app/',
  message: 'Only the app uses React.',
};
const NO_SERVER = {
  regex: '^firebase-(admin|functions)|^@poluchka/functions|\\.\\./functions/|^node:',
  message: 'Server code must not reach the phone.',
};
const NO_SCREENS = { regex: '/screens/', message: 'Only the navigator imports screens.' };
const NO_COMPONENTS = { regex: '/components/', message: 'Services do not import components.' };
const NO_BARRELS = {
  regex: '^(date-fns|date-fns/locale|@expo/vector-icons)$',
  message: 'Import the single module: Metro bundles everything that an index file exports.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_DEV_CODE, ...patterns] }] },
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/.cache/',
    'test-results/',
    'app/android/',
    'app/ios/',
  ]),
  javascript.configs.recommended,
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.{ts,mts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: ['{app,dev,domain,functions}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.strict],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['{app,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  restrictImports(['domain/src/**'], [NO_APP, NO_FIREBASE, NO_SERVER, NO_BARRELS]),
  restrictImports(['functions/src/**'], [NO_APP]),
  restrictImports(['app/index.tsx', 'app/src/**'], [NO_SERVER, NO_BARRELS]),
  restrictImports(['app/src/screens/**'], [NO_SERVER, NO_BARRELS, NO_FIREBASE]),
  restrictImports(['app/src/components/**'], [NO_SERVER, NO_BARRELS, NO_FIREBASE, NO_SCREENS]),
  restrictImports(
    ['app/src/{services,global}/**'],
    [NO_SERVER, NO_BARRELS, NO_SCREENS, NO_COMPONENTS],
  ),
);
