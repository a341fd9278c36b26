const reactNativePreset = require('@react-native/jest-preset');

const BROWSER_TESTS = ['/test/browser/', '\\.browser\\.test\\.js$'];
const APP_TESTS = ['/test/(acceptance|components|screens|services|stores)/'];
// These need programs other than Node and Chromium and have their own scripts.
const EXTERNAL_PROGRAM_TESTS = ['/test/(readers|webkit)/'];

// Packages that publish only ES modules or untranspiled React Native source.
const TRANSFORMED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  '@exodus/bytes',
  'htmlparser2',
  'dom(handler|utils|elementtype|-serializer)',
  'entities',
  'get-east-asian-width',
  'p-limit',
  'p-timeout',
  'yocto-queue',
  'react-error-boundary',
];

const sharedOptions = {
  roots: ['<rootDir>/test'],
  transform: {'\\.(m?js|tsx?)$': 'babel-jest'},
  transformIgnorePatterns: [
    `/node_modules/(?!(.*/node_modules/)?(${TRANSFORMED_PACKAGES.join('|')})/)`,
    '<rootDir>/generated/',
  ],
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {...reactNativePreset.haste, defaultPlatform: platform},
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup_app_tests.js'],
    testRegex: APP_TESTS.map(pattern => `${pattern}.*\\.test\\.js$`),
    testPathIgnorePatterns: BROWSER_TESTS,
  };
}

module.exports = {
  globalSetup: '<rootDir>/test/support/global_setup.js',
  testTimeout: 60000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'unit',
      testRegex: '\\.test\\.js$',
      testPathIgnorePatterns: [
        ...APP_TESTS,
        ...BROWSER_TESTS,
        ...EXTERNAL_PROGRAM_TESTS,
      ],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
    {
      ...sharedOptions,
      displayName: 'browser',
      testRegex: ['/test/browser/.*\\.test\\.js$', '\\.browser\\.test\\.js$'],
    },
  ],
};
