import { defineConfig, globalIgnores } from 'eslint/config';
import prettierConfig from 'eslint-config-prettier';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importPlugin from 'eslint-plugin-import-x';
import reactPlugin from 'eslint-plugin-react';
import reactHooksPlugin from 'eslint-plugin-react-hooks';
import tseslint from 'typescript-eslint';

const UNSHIPPED_CODE = {
  regex: '^@test/|^(\\.\\./)+(dev|test)/',
  message: 'App code must not import dev/ or test/.',
};
const INFRASTRUCTURE = {
  regex: '(^@|\\.\\.)/infrastructure/',
  message: 'Receive adapters through useServices().',
};
const DEVICE_MODULES = {
  regex:
    '^(expo-(sqlite|file-system|camera|image-picker|image-manipulator|document-picker|print|sharing|media-library|haptics|crypto)|react-native-(view-shot|android-widget)|@shopify/react-native-skia|@bacons/apple-targets)($|/)',
  message: 'Only src/infrastructure/ imports device modules.',
};
const FEATURES = {
  regex: '(^@|\\.\\.)/features/',
  message: 'Shared layers must not import a feature.',
};
const OUTSIDE_DOMAIN = {
  regex: '^(react|expo|@expo/|@tanstack/|zustand|@assets/|@/(?!domain/))',
  message: 'src/domain/ is pure TypeScript and imports no other layer.',
};
const EXCLUDED_LIBRARIES = {
  regex: '^(expo-constants|@react-navigation/)',
  message: 'These packages are dependencies of expo-router only.',
};

function restrictImports(files, patterns) {
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [UNSHIPPED_CODE, EXCLUDED_LIBRARIES, ...patterns] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'coverage', 'test-results']),
  tseslint.configs.strict,
  reactPlugin.configs.flat.recommended,
  reactPlugin.configs.flat['jsx-runtime'],
  reactHooksPlugin.configs.flat.recommended,
  {
    plugins: { 'import-x': importPlugin },
    settings: {
      react: { version: 'detect' },
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'react/prop-types': 'off',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import-x/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,assets,test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['src/**', 'index.ts'],
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'fetch'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes has no toSorted.' },
        { object: 'Object', property: 'groupBy', message: 'Hermes has no Object.groupBy.' },
        { object: 'Map', property: 'groupBy', message: 'Hermes has no Map.groupBy.' },
        { object: 'Array', property: 'fromAsync', message: 'Hermes has no Array.fromAsync.' },
      ],
    },
  },
  restrictImports(['src/**'], [INFRASTRUCTURE, DEVICE_MODULES]),
  restrictImports(
    ['src/{components,queries,content,state,services,hooks,theme,strings,constants}/**'],
    [INFRASTRUCTURE, DEVICE_MODULES, FEATURES],
  ),
  restrictImports(['src/domain/**'], [OUTSIDE_DOMAIN, DEVICE_MODULES]),
  restrictImports(['src/infrastructure/**'], [FEATURES]),
  restrictImports(['index.ts'], []),
  {
    // Metro resolves bundled images through require(), and these tools load CommonJS config files.
    files: ['**/*.js', 'tailwind.config.ts', 'src/content/**', 'test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  prettierConfig,
);
