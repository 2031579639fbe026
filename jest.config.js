import expoPreset from 'jest-expo/jest-preset.js';

const PLAIN_DIRECTORIES = '{src/domain,src/course,scripts,protocol}';
const ES_MODULE_PACKAGES =
  'react-error-boundary|gifted-charts-core|cmu-pronouncing-dictionary|p-limit|yocto-queue';

const [expoIgnorePattern, ...otherIgnorePatterns] =
  expoPreset.transformIgnorePatterns;

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/(dev/)?build/', '<rootDir>/.cache/'],
  moduleNameMapper: {'\\.mp3$': '<rootDir>/test/setup/audioAsset.cjs'},
  transformIgnorePatterns: [
    expoIgnorePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
    ...otherIgnorePatterns,
  ],
};

const createPlatformProject = (platform, testMatch) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  transform: {'\\.mjs$': 'babel-jest'},
  setupFiles: ['<rootDir>/test/setup/nativeMocks.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/consoleGuard.js'],
});

const BOTH_PLATFORM_TESTS = [
  '<rootDir>/test/acceptance/*.test.js',
  '<rootDir>/src/services/**/*.test.js',
];

export default {
  testTimeout: 120000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: [`<rootDir>/${PLAIN_DIRECTORIES}/**/*.test.js`],
    },
    createPlatformProject('ios', [
      ...BOTH_PLATFORM_TESTS,
      '<rootDir>/src/{components,config,features,navigation,store,theme}/**/*.test.js',
      '<rootDir>/test/integration/*.test.js',
    ]),
    createPlatformProject('android', BOTH_PLATFORM_TESTS),
  ],
};
