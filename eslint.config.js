const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// Metro does not remove unused exports, so these entry points would exceed the web size budget.
const oversizedEntryPoints = [
  { name: 'date-fns', message: "Import one function, as in 'date-fns/addDays'." },
  { name: 'date-fns/locale', message: "Import one locale, as in 'date-fns/locale/id'." },
  { name: '@expo/vector-icons', message: "Use Icon from '@/components/Icon'." },
  { name: 'zod', message: "Import 'zod/v3': 16 KB gzipped, against 117 KB." },
  { name: 'zod/mini', message: "Import 'zod/v3': 16 KB gzipped, against 110 KB." },
  {
    name: '@hookform/resolvers/zod',
    message: "Use useZodForm from '@/components/form/useZodForm'.",
  },
];

const devCode = { regex: '(^|/)dev/', message: 'Source code must not import dev/.' };
const testCode = { regex: '^@/testing/', message: 'Only tests import src/testing.' };
const features = { regex: '(^|/)features/', message: 'Shared code must not import a feature.' };
const httpClient = {
  regex: '^(axios|@/api/client)$',
  allowTypeImports: true,
  message: 'Only a service calls the API: screen -> hook -> service -> api.',
};
const userInterface = {
  regex: '/(screens|components|hooks)/',
  allowTypeImports: true,
  message: 'A service must not import a screen, component or hook.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/*.test.*', '**/testing/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: oversizedEntryPoints, patterns: [devCode, testCode, ...patterns] },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '{dist,android,ios,server,public,.expo,test-results,playwright-report}/',
    'dev/.data/',
    'src/api/schema.d.ts',
  ]),
  expoConfig,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      // These rules parse every imported package; tsc reports the same errors.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['*.config.*', '{dev,e2e,benchmarks,scripts,.ci}/**'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  // Playwright fixtures call a parameter named `use`, which is not React's hook.
  { files: ['{e2e,benchmarks}/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: ['**/*.test.*', '**/testing/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports(['src/**'], []),
  restrictImports(['src/{api,components,i18n,offline,session,theme,utils}/**'], [features]),
  restrictImports(['src/features/*/{screens,components,hooks}/**'], [httpClient]),
  restrictImports(['src/features/*/services/**'], [userInterface]),
]);
