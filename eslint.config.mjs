import { defineConfig, globalIgnores } from 'eslint/config';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import typescript from 'typescript-eslint';

const barrelImports = [
  'lodash-es',
  'date-fns',
  'date-fns/locale',
  'lucide-react-native',
  'zod',
].map(name => ({
  name,
  allowTypeImports: true,
  message: 'Metro does not tree-shake. Import a subpath, such as lodash-es/groupBy or zod/v3.',
}));

export default defineConfig(
  globalIgnores(['android', 'ios', 'output', 'vendor']),
  {
    extends: [typescript.configs.base],
    plugins: { 'import-sort': importSort },
    rules: {
      'import-sort/imports': 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': 'error',
      'object-shorthand': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.tooling.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['App.tsx', '{dev,src}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-restricted-imports': ['error', { paths: barrelImports }],
      '@typescript-eslint/no-unnecessary-condition': 'error',
      'no-console': 'error',
    },
  },
  {
    files: ['**/*.test.{ts,tsx}'],
    extends: [jest.configs['flat/recommended']],
  },
);
