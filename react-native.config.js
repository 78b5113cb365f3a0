module.exports = {
  dependencies: {
    // The app offers Apple sign-in on iOS only.
    '@invertase/react-native-apple-authentication': {
      platforms: {android: null},
    },
  },
};
