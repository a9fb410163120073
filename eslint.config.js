const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const tseslint = require('typescript-eslint');

// A layer may import only the layers after it.
const LAYERS = ['app', 'components', 'hooks', 'store', 'services', 'lib'];

const BARREL_IMPORTS = [
  { name: 'lucide-react-native', allowTypeImports: true, message: 'Import lucide-react-native/icons/<name>.' },
  { name: 'lodash-es', message: 'Import lodash-es/<name>.' },
  { name: '@expo-google-fonts/shippori-mincho', message: 'Import the 700Bold subpath.' },
];

function restrictImports(files, patterns) {
  const developmentCode = { group: ['**/dev/**', '**/test/**'], message: 'src/ must build without dev/ and test/.' };
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns: [developmentCode, ...patterns] }] },
  };
}

function getUpperLayerPattern(layer) {
  const group = LAYERS.slice(0, LAYERS.indexOf(layer)).map((upperLayer) => `@/${upperLayer}/**`);
  return { group, message: `Imports point down this list: ${LAYERS.join(', ')}.` };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'server', 'ios', 'android', '**/expo-env.d.ts', '**/*.generated.ts']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      // tsc checks imports, and these rules parse every imported package again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{src,dev,scripts}/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  restrictImports(['src/**'], []),
  ...LAYERS.slice(1).map((layer) => restrictImports([`src/${layer}/**`], [getUpperLayerPattern(layer)])),
  restrictImports(
    ['src/components/ui/**'],
    [{ regex: '^@/(app|lib|store|components/(?!ui/))', message: 'components/ui knows nothing about shrines.' }],
  ),
  restrictImports(
    ['src/lib/**'],
    [getUpperLayerPattern('lib'), { regex: '^@?(react|expo)', message: 'src/lib has no React or Expo import.' }],
  ),
]);
