import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', 'apps/mobile/testing/**', 'e2e/**', 'playwright.config.ts'];

const MISSING_INTL_APIS = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'RelativeTimeFormat',
  'Segmenter',
];

export default defineConfig(
  globalIgnores([
    '.artifacts/',
    '**/.expo/',
    '**/generated/',
    'apps/server/',
    'apps/mobile/{ios,android}/',
    'apps/mobile/src/data/local/migrations/',
    'apps/mobile/src/uniwind.d.ts',
  ]),
  eslint.configs.recommended,
  {
    files: ['**/*.js', '**/*.cjs'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // Metro resolves assets and lazily parsed JSON through require().
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(json|mp3|wav|png|ttf)$'] }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['apps/mobile/{src,dev}/**/*.{ts,tsx}', 'packages/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks Array.prototype.toSorted.' },
        ...MISSING_INTL_APIS.map(property => ({
          object: 'Intl',
          property,
          message: `Hermes lacks Intl.${property}.`,
        })),
      ],
      'no-restricted-globals': ['error', '__DEV__', 'crypto'],
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Metro bundles the whole index. Import date-fns/<function>.' },
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Metro bundles the whole index. Import lucide-react-native/icons/<icon>.',
        },
      ],
    },
  },
  { files: TEST_FILES, extends: [typescript.configs.disableTypeChecked] },
);
