import reactNativeConfig from '@react-native/eslint-config/flat';
import globals from 'globals';

const TOOLING_DIRECTORIES = ['dev', 'test', 'bench', 'scripts'];
const UI_DIRECTORIES = ['navigation', 'features'];
const APP_DIRECTORIES = [...UI_DIRECTORIES, 'components', 'store', 'services'];

const createDirectoryPattern = directories => ({
  regex: `^\\.[./]*/(src/)?(${directories.join('|')})/`,
  message: 'This import points against the layers in docs/architecture.md.',
});

const featureInternalsPattern = {
  regex: '^\\.\\./(features/)?[a-z-]+/(?!index\\.js$)',
  message: 'Import another feature through its index.js.',
};

const reactPattern = {
  regex: '^(react|react-native|expo|zustand)($|[-/])',
  message: 'This layer is plain JavaScript without React or device I/O.',
};

const restrictImports = (files, directories, ...extraPatterns) => ({
  files,
  ignores: ['**/*.test.js'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          createDirectoryPattern([...TOOLING_DIRECTORIES, ...directories]),
          ...extraPatterns,
        ],
      },
    ],
  },
});

export default [
  {
    ignores: [
      '**/build/',
      'content/generated/',
      '**/*.generated.js',
      '.cache/',
      '**/.expo/',
      'android/',
      'ios/',
    ],
  },
  ...reactNativeConfig,
  {
    languageOptions: {globals: {...globals.es2025, ...globals.nodeBuiltin}},
    rules: {
      // The Flow plugin crashes under ESLint 9, and the project has no Flow.
      'ft-flow/define-flow-type': 'off',
      'ft-flow/use-flow-type': 'off',
      curly: 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'no-restricted-syntax': [
        'error',
        {
          // Neither Jest nor the browser reports this, and a phone does.
          selector:
            'JSXElement[openingElement.name.name!=/Text$/] > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type="Literal"])',
          message: 'A string must be inside a Text component.',
        },
      ],
    },
  },
  {
    files: ['test/**', 'bench/app/**'],
    languageOptions: {globals: globals.jest},
  },
  restrictImports(['index.js', 'App.js', 'src/**', 'modules/**'], ['server']),
  restrictImports(['src/navigation/*'], ['server'], {
    ...featureInternalsPattern,
    regex: '^\\.\\./features/[a-z-]+/(?!index\\.js$)',
  }),
  restrictImports(['src/features/**'], ['server', 'navigation']),
  restrictImports(
    ['src/features/*/*'],
    ['server', 'navigation'],
    featureInternalsPattern,
  ),
  restrictImports(
    ['src/{components,store,services}/**'],
    ['server', ...UI_DIRECTORIES],
  ),
  restrictImports(['src/{theme,config}/**'], ['server', ...APP_DIRECTORIES]),
  restrictImports(
    ['src/{domain,course}/**', 'protocol/**'],
    ['server', ...APP_DIRECTORIES],
    reactPattern,
  ),
  restrictImports(['server/**'], ['src']),
];
