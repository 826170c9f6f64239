import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import typescript from 'typescript-eslint';

const sources = ['*.{ts,tsx}', '{src,server,scripts,bench}/**/*.{ts,tsx}'];

const reactRules = expo
  .flatMap(({ rules = {} }) => Object.keys(rules))
  .filter((name) => name.startsWith('react'));

export default defineConfig(
  globalIgnores(['dist', '.demo', '.expo', 'ios', 'android', 'test-results']),
  expo,
  {
    rules: {
      // The type checker and dependency-cruiser already resolve every import, and far faster.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/order': [
        'error',
        {
          'newlines-between': 'never',
          alphabetize: { order: 'asc', caseInsensitive: true },
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
        },
      ],
      'no-control-regex': 'error',
    },
  },
  { files: ['**/*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['__tests__/**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: { '@typescript-eslint/no-explicit-any': 'off' },
  },
  {
    files: sources,
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{server,scripts,bench}/**', '__tests__/**', 'src/{types,helpers}/**'],
    rules: Object.fromEntries(reactRules.map((name) => [name, 'off'])),
  },
  {
    files: ['src/**/*.tsx'],
    ignores: ['src/components/primitives/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: [
            'Text',
            'TextInput',
            'Button',
            'Pressable',
            'TouchableOpacity',
            'Switch',
            'Alert',
          ],
          message: 'Use the primitive from src/components/primitives.',
        },
      ],
    },
  },
);
