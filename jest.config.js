const fastTransformer = '<rootDir>/scripts/loaders/jest.js';

/** Packages that ship only ES modules and need none of React Native's Babel preset. */
const PLAIN_MODULES = [
  'echarts',
  'zrender',
  'ky',
  'fast-check',
  'pure-rand',
  '@zip.js',
  '@exodus',
].join('|');
const NATIVE_MODULES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@wuba',
  'intl-pluralrules',
].join('|');

const alias = { '^@/(.*)$': '<rootDir>/src/$1' };
const shared = { modulePathIgnorePatterns: ['<rootDir>/(\\.cache|\\.tools|dist|test-results)/'] };

const node = {
  ...shared,
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{src,modules,scripts,bench}/**/*.test.ts'],
  testPathIgnorePatterns: ['\\.(android|ios)\\.test\\.ts$'],
  moduleNameMapper: alias,
  transform: { '\\.([cm]?js|tsx?|sql)$': fastTransformer },
  transformIgnorePatterns: [],
  // Globals are slow to reach inside jest's sandbox, and the rules lean on this one.
  sandboxInjectedGlobals: ['Math'],
};

function phone(platform, otherPlatform) {
  const { transform, moduleNameMapper } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = transform['\\.[jt]sx?$'];
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/{src,modules}/**/*.test.tsx',
      `<rootDir>/{src,modules}/**/*.${platform}.test.ts`,
    ],
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.tsx$`],
    setupFilesAfterEnv: ['<rootDir>/src/testing/phoneSetup.ts'],
    moduleNameMapper: {
      ...moduleNameMapper,
      ...alias,
      '^tslib$': '<rootDir>/node_modules/tslib/tslib.js',
    },
    transform: {
      [`/node_modules/(${PLAIN_MODULES})/.*\\.m?js$|\\.(sql|mjs)$`]: fastTransformer,
      '\\.[jt]sx?$': [babelJest, { ...babelOptions, plugins: ['@babel/transform-dynamic-import'] }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${NATIVE_MODULES}|(${PLAIN_MODULES})/)`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [node, phone('android', 'ios'), phone('ios', 'android')],
  // The first render in a phone test compiles React Native's lazily loaded modules.
  testTimeout: 120_000,
  watchman: false,
};
