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
    ],
    setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.js'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 120_000,
};
