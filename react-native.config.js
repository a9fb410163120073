module.exports = {
  dependencies: {
    // iOS signs in with Apple, so Google's SDK is linked on Android only.
    'react-native-nitro-google-signin': { platforms: { ios: null } },
  },
};
