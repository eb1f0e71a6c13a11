const {readdirSync} = require('node:fs');
const js = require('@eslint/js');
const {
  createTypeScriptImportResolver,
} = require('eslint-import-resolver-typescript');
const {importX} = require('eslint-plugin-import-x');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

const layerZones = [
  {target: 'src/shared', from: ['src/entities', 'src/features', 'src/app']},
  {target: 'src/entities', from: ['src/features', 'src/app']},
  {target: 'src/features', from: 'src/app'},
  ...readdirSync(`${__dirname}/src/features`).map(feature => ({
    target: `src/features/${feature}`,
    from: 'src/features',
    except: [feature],
    message: 'Features do not import each other. Move shared code to entities.',
  })),
];

const testFiles = ['**/*.test.{ts,tsx}'];

module.exports = typescript.config(
  {ignores: ['android/', 'ios/', 'server/', '.local/', '**/*.generated.ts']},
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['src/**', 'dev/**/*.{ts,tsx}'],
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['src/**', 'index.js'],
    ignores: testFiles,
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      // Hermes lacks these. tsconfig.json's `lib` excludes its other gaps.
      'no-restricted-properties': [
        'error',
        ...['DisplayNames', 'Locale', 'PluralRules', 'RelativeTimeFormat'].map(
          property => ({object: 'Intl', property}),
        ),
      ],
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            {target: ['src', 'index.js'], from: ['dev', 'e2e']},
          ],
        },
      ],
    },
  },
  {
    files: testFiles,
    rules: {'@typescript-eslint/no-non-null-assertion': 'off'},
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: {globals: {...globals.node, ...globals.jest}},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
);
