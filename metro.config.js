const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the URL, and Metro's cache key does not cover the environment.
  cacheVersion: `server:${process.env.SPRITZFOLK_SERVER_URL}`,
});
