import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

const UI = ['screens', 'components', 'navigation', 'contexts'];
const APP = [...UI, 'store', 'services', 'database', 'i18n', 'theme'];
const NEVER_SHIPPED = ['dev', 'test', '__tests__', 'bench'];

const filesIn = (folders) => folders.map((folder) => `${folder}/**/*.js`);
const UI_FILES = filesIn(UI);
const PHONE_FILES = ['App.js', 'index.js', ...filesIn([...APP, 'domain'])];

function forbidImports(files, { folders = [], packages = [] }) {
  const relative = `(\\./|(\\.\\./)+)(${NEVER_SHIPPED.join('|')})/|(\\.\\./)+(${folders.join('|')})/`;
  const regex = `^(${[relative, '@bilberry/(dev|server)', ...packages].join('|')})`;
  const message = 'Imports run one way: see docs/architecture.md.';
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
  };
}

const NOT_IN_HERMES = 'Hermes, the engine on the phone, lacks this.';
const hermesProperties = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'AbortSignal', property: 'any' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
].map((gap) => ({ ...gap, message: NOT_IN_HERMES }));
const hermesSyntax = [
  'Literal[regex.flags=/v/]',
  'MemberExpression[property.name=/^(map|filter|reduce|take|drop|flatMap|toArray|forEach|some|every|find)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
  'MemberExpression > CallExpression.object[callee.property.name="matchAll"]',
].map((selector) => ({ selector, message: NOT_IN_HERMES }));

const houseStyle = [
  {
    selector: 'Property[key.name=/^(left|right)$|^(margin|padding|border).*(Left|Right)/]',
    message: 'Use start and end, so that Arabic mirrors.',
  },
  {
    selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}|rgba?\\(.*)$/]',
    message: 'Colours live in theme/.',
  },
  { selector: 'JSXText[value=/[A-Za-z]/]', message: 'Words live in i18n/locales/.' },
];

export default defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '**/ios/', '**/android/'] },
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['**/*.cjs', ...filesIn(['server', ...NEVER_SHIPPED])],
    languageOptions: { globals: globals.node },
  },
  { files: filesIn(['test', '__tests__']), languageOptions: { globals: globals.jest } },

  forbidImports(['App.js', 'index.js'], {}),
  forbidImports(UI_FILES, { folders: ['database', 'services', 'server'] }),
  forbidImports(filesIn(['store']), { folders: [...UI, 'server'] }),
  forbidImports(filesIn(['database', 'services', 'i18n', 'theme']), {
    folders: [...UI, 'store', 'server'],
  }),
  forbidImports(filesIn(['server']), { folders: APP, packages: ['react', 'expo'] }),
  forbidImports(filesIn(['domain']), {
    folders: [...APP, 'server'],
    packages: ['@?react', '@?expo', 'node:'],
  }),
  { files: filesIn(['domain']), rules: { 'import/no-nodejs-modules': 'error' } },

  {
    files: PHONE_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Iterator'].map((name) => ({ name, message: NOT_IN_HERMES })),
      ],
      'no-restricted-properties': ['error', ...hermesProperties],
      'no-restricted-syntax': ['error', ...hermesSyntax],
    },
  },
  { files: UI_FILES, rules: { 'no-restricted-syntax': ['error', ...hermesSyntax, ...houseStyle] } },
]);
