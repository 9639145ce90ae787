module.exports = {
  // The preset adds the react-native-worklets plugin and inlines EXPO_PUBLIC_* variables.
  presets: ['babel-preset-expo'],
};
