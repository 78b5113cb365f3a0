const {availableParallelism} = require('node:os');

const preset = require('@react-native/jest-preset');

// These ship ES modules or untranspiled sources.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@d11',
  '@invertase',
  '@notifee',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {...preset.haste, defaultPlatform: platform},
    testMatch: ['<rootDir>/test/app/**/*.test.{js,jsx}'],
    transform: {'\\.jsx$': 'babel-jest'},
    transformIgnorePatterns: [
      `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      'node_modules/react-native-paper/lib/commonjs/',
    ],
    clearMocks: true,
    setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.js'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The default, one fewer than the cores, would leave one of two cores idle.
  maxWorkers: Math.min(4, availableParallelism()),
  testTimeout: 120_000,
};
