import reactNativeConfig from '@react-native/eslint-config/flat';
import { defineConfig, globalIgnores } from 'eslint/config';
import { hermesLintRules } from './scripts/hermesLintRules.mjs';

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** Forbids imports from `higherLayers` of src/, and from what only an entry point may import. */
function restrictImports(higherLayers, { allowsNative = false } = {}) {
  const patterns = [
    {
      regex: '^react$',
      importNames: ['startTransition', 'useDeferredValue', 'useTransition'],
      message:
        'FlashList changes its layout while rendering, and crashes if a render is abandoned.',
    },
    { regex: '^(\\.\\./)+(dev|e2e|server)/', message: 'src/ imports only from src/.' },
    !allowsNative && { regex: '^\\..*/native/', message: 'Only index.js imports native services.' },
    higherLayers.length > 0 && {
      regex: `^(\\.\\./)+(${higherLayers.join('|')})/`,
      message: 'Imports point one way: app, screens, components, state, services.',
    },
  ];
  return { 'no-restricted-imports': ['error', { patterns: patterns.filter(Boolean) }] };
}

function defineLayer(directory, rules) {
  return { files: [`src/${directory}/**`], ignores: TEST_FILES, rules };
}

const UPPER_LAYERS = ['app', 'screens', 'components', 'state'];

export default defineConfig(
  globalIgnores(['android', 'ios', 'server', 'build', 'vendor', 'test-results', '**/generated']),
  reactNativeConfig,
  {
    ...reactNativeConfig.find(config => config.plugins?.['@typescript-eslint']),
    files: ['**/*.mts'],
  },
  { rules: { curly: 'error', eqeqeq: 'error', 'no-void': 'off' } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': [
        'error',
        { allowForKnownSafePromises: ['SafePromise', 'QueryActionCreatorResult'] },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-console': 'error',
      ...hermesLintRules,
    },
  },
  defineLayer('app', restrictImports([])),
  defineLayer('screens', restrictImports(UPPER_LAYERS.slice(0, 1))),
  defineLayer('components', restrictImports(UPPER_LAYERS.slice(0, 2))),
  defineLayer('state', restrictImports(UPPER_LAYERS.slice(0, 3))),
  defineLayer('{services,theme,types,utils}', restrictImports(UPPER_LAYERS)),
  defineLayer(
    'services/native',
    restrictImports(['app', 'screens', 'state'], { allowsNative: true }),
  ),
  { files: TEST_FILES, rules: { 'jest/expect-expect': 'error' } },
);
