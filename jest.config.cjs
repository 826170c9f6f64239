const shippedAsModules = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'uuid',
  'saxen',
];

// These take no branch by platform, so one preset each will do until `npm run test:release`.
const leftToTheOther = {
  ios: ['cover', 'offline'],
  android: ['checker', 'everyScreen', 'exactRate', 'listRows', 'posting', 'signing'],
};

// Keeps Node's fetch for the tests' own calls, in place of Expo's. The phone app does not use either.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const projectFor = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testEnvironment: '<rootDir>/__tests__/support/phoneEnvironment.cjs',
  roots: ['<rootDir>/src', '<rootDir>/__tests__'],
  testMatch: ['<rootDir>/__tests__/app/**/*.test.tsx'],
  testPathIgnorePatterns: process.env.EVERY_PRESET
    ? []
    : leftToTheOther[platform].map((name) => `/${name}\\.test`),
  setupFiles: ['<rootDir>/__tests__/support/nativeModules.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${shippedAsModules.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  maxWorkers: '100%',
  globalSetup: './__tests__/support/jestSetUp.ts',
  globalTeardown: './__tests__/support/jestTearDown.ts',
  testTimeout: 480_000,
  projects: [projectFor('ios'), projectFor('android')],
};
