module.exports = {
  assets: ['./assets/fonts'],
  dependencies: {
    // iOS shares files through React Native's own Share.
    'react-native-share': { platforms: { ios: null } },
  },
};
