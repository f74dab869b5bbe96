const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
// Metro does not tree-shake, so these are imported by their subpaths.
const BARREL_MODULES = [
  '@expo/vector-icons',
  'date-fns',
  'date-fns/locale',
  'zod',
];
// The browser preview and Jest accept a string outside <Text>, and a phone does not.
const STRING_OUTSIDE_TEXT = {
  selector:
    'JSXElement[openingElement.name.name!=/Text$/] > :matches(JSXText[value=/\\S/], JSXText[value=/^ +$/], JSXExpressionContainer[expression.type="Literal"])',
  message: 'Render a string inside <Text>.',
};
const DEVELOPMENT_IMPORTS = ['@/dev/*', '@/testing/*', '@/e2e/*'];

/** Forbids importing `patterns`, and all development code, from production `files`. */
function forbidImports(files, patterns) {
  const group = [...DEVELOPMENT_IMPORTS, '../*', ...patterns];
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: BARREL_MODULES, patterns: [{ group }] },
      ],
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-syntax': ['error', STRING_OUTSIDE_TEXT],
      'no-console': 'error',
    },
  };
}

const ABOVE_LIB = ['@/app/*', '@/components/*', '@/hooks/*'];

module.exports = defineConfig([
  globalIgnores(['server', 'lib/generated', '**/dist*/', '**/.expo']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx,mts}'],
    languageOptions: { parser: require('@typescript-eslint/parser') },
    rules: {
      // tsc checks these, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  forbidImports(['index.ts', 'app/**'], ['@/lib/api/client']),
  forbidImports(['components/**'], ['@/app/*', '@/lib/api/client']),
  forbidImports(['hooks/**'], ['@/app/*', '@/components/*']),
  forbidImports(['lib/**'], ABOVE_LIB),
  forbidImports(
    ['lib/rules/**', 'lib/format/**'],
    [...ABOVE_LIB, 'react', 'react-native', 'react-native-*', 'expo*']
  ),
]);
