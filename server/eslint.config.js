import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

function restrictImports(...patterns) {
  const commonPatterns = [
    {
      regex: '^\\.\\./[^.][^/]*/.*\\.(queries|routes)\\.ts$',
      message: 'A module reaches another module through its service.',
    },
    { regex: '/(dev|test|bench|scripts)/', message: 'src/ does not import development code.' },
  ];
  return { 'no-restricted-imports': ['error', { patterns: [...commonPatterns, ...patterns] }] };
}

export default defineConfig(
  globalIgnores(['dist', '**/generated']),
  js.configs.recommended,
  tseslint.configs.recommended,
  { languageOptions: { parserOptions: { tsconfigRootDir: import.meta.dirname } } },
  {
    files: ['{src,scripts,bench}/**/*.ts'],
    ignores: ['**/*.test.ts'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['src/**/*.ts'], ignores: ['**/*.test.ts'], rules: restrictImports() },
  {
    files: ['src/**/*.queries.ts'],
    rules: restrictImports({
      regex: '\\.(service|routes)\\.ts$',
      message: 'Imports point one way: routes, service, queries.',
    }),
  },
  {
    files: ['src/**/*.rules.ts'],
    rules: restrictImports({
      regex: '(\\.(service|routes|queries|schemas)\\.ts$|/db/|^node:)',
      allowTypeImports: true,
      message: 'Rules are pure functions.',
    }),
  },
);
