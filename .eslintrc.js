// Each folder of src/ imports only those after it.
const FOLDERS = [
  'screens',
  'components',
  'hooks',
  'navigation',
  'state',
  'services',
  'documents',
  'theme',
  'domain',
];

const FOR_ENTRY_POINTS = {
  group: ['**/../app/**', '**/../phone/**'],
  message: 'Only an entry point imports app/ and phone/.',
};
const NOT_IN_THE_APP = {
  group: [
    '**/dev/**',
    '**/test/**',
    '**/bench/**',
    'react-native-web',
    'react-dom',
    'node:*',
  ],
  message: 'src/ is what ships to the phone.',
};
const NATIVE_LIBRARIES = {
  group: [
    '@react-native-async-storage/*',
    'react-native-html-to-pdf',
    '@dr.pogodin/react-native-fs',
    'react-native-share',
    '@react-native-community/datetimepicker',
  ],
  message:
    "Use a service's interface. Only index.js hands in the phone's version.",
};
const STORAGE = {
  group: ['**/services/storage', '**/state/storage/*'],
  allowTypeImports: true,
  message: 'Only state/ calls storage.',
};
const FRAMEWORKS = {
  group: ['react*', '@react*/*', '@reduxjs/*'],
  message: 'domain/ and documents/ are plain functions on plain data.',
};

const BROWSER_GLOBALS = [
  'window',
  'document',
  'navigator',
  'location',
  'localStorage',
  'indexedDB',
];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const GLOBALS_HERMES_LACKS = ['structuredClone', 'TextDecoder', 'crypto'];
const INTL_HERMES_LACKS = [
  'supportedValuesOf',
  'DisplayNames',
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'Segmenter',
];

function foldersAbove(folder) {
  const above = FOLDERS.filter((_, index) => index < FOLDERS.indexOf(folder));
  return above.map(name => ({
    group: [`**/../${name}/**`],
    message: `${name}/ imports ${folder}/, and folders import one way.`,
  }));
}

function forbidImports(folder, ...patterns) {
  const inEveryFolder = [
    NOT_IN_THE_APP,
    FOR_ENTRY_POINTS,
    ...foldersAbove(folder),
  ];
  return {
    files: [`src/${folder}/**`],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [...inEveryFolder, ...patterns] },
      ],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'ios/Pods/', 'vendor/', '!.*.js'],
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    {
      files: ['{src,dev,bench}/**/*.{ts,tsx,mts}'],
      extends: 'plugin:@typescript-eslint/strict',
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
        '@typescript-eslint/consistent-type-assertions': [
          'error',
          { assertionStyle: 'never' },
        ],
        // Redux Toolkit's way to remove a key from a slice.
        '@typescript-eslint/no-dynamic-delete': 'off',
      },
    },
    {
      files: ['src/**'],
      rules: {
        // What the console prints reaches the system log.
        'no-console': 'error',
        'no-empty': 'error',
        'no-restricted-globals': [
          'error',
          'globalThis',
          ...BROWSER_GLOBALS,
          ...NETWORK_GLOBALS,
          ...GLOBALS_HERMES_LACKS,
        ],
        'no-restricted-properties': [
          'error',
          { property: 'toSorted' },
          { property: 'formatToParts' },
          { object: 'Object', property: 'groupBy' },
          ...INTL_HERMES_LACKS.map(property => ({ object: 'Intl', property })),
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: "Literal[value='web']",
            message: 'src/ knows of no browser.',
          },
          {
            selector:
              'Identifier[name=/^(useDeferredValue|useTransition|startTransition)$/]',
            message:
              'FlashList changes its own state as it renders, so a render that React abandons crashes it.',
          },
        ],
        'react-native/no-color-literals': 'error',
        'react-native/no-raw-text': [
          'error',
          { skip: ['AppText', 'AmountText'] },
        ],
        // Paper takes icons as functions, which it calls and never mounts.
        'react/no-unstable-nested-components': [
          'error',
          { allowAsProps: true },
        ],
      },
    },
    ...['app', ...FOLDERS].map(folder =>
      forbidImports(folder, NATIVE_LIBRARIES, STORAGE),
    ),
    forbidImports('phone'),
    forbidImports('state', NATIVE_LIBRARIES),
    forbidImports('documents', NATIVE_LIBRARIES, FRAMEWORKS),
    forbidImports('domain', NATIVE_LIBRARIES, FRAMEWORKS),
    {
      files: ['test/**'],
      excludedFiles: ['test/browser/**'],
      extends: 'plugin:jest/recommended',
    },
  ],
};
