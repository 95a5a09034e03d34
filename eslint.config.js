const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// A folder imports only from those after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['state'],
  ['components'],
  ['api'],
  ['device'],
  ['domain'],
  ['theme', 'i18n', 'utils'],
];

const folders = (names) => names.map((name) => `./src/${name}`);

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: folders(layer),
    from: folders(LAYERS.slice(0, index + 1).flat()),
  })),
  // A screen reads with selectors and changes things with acts. It never meets a store.
  {
    target: folders(['navigation', 'screens']),
    from: './src/state',
    except: ['./hooks.js', './selectors', './acts'],
  },
  { target: './src/components', from: './src/api' },
  { target: './src/components', from: './src/device', except: ['./haptics.js'] },
];

module.exports = [
  { ignores: ['dist', '.expo', 'android', 'ios', 'test-results'] },
  ...expo,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      // Both misread packages that export one name twice.
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // A leaked 0 crashes a phone.
      'react/jsx-no-leaked-render': 'error',
    },
  },
  {
    files: ['src/{navigation,screens}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "CallExpression[callee.name='act'] > :function:first-child",
          message: 'Pass an act from src/state/acts. A screen may not reach the stores itself.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo/*'] }] },
  },
  {
    files: ['*.config.js', '{bench,e2e,plugins,scripts,stand-in,tests}/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
];
