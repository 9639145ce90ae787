module.exports = {
  // The preset adds the react-native-worklets plugin and inlines EXPO_PUBLIC_* variables. The
  // profile is explicit because `react-native bundle` does not tell Babel that the engine is Hermes.
  presets: [['babel-preset-expo', { unstable_transformProfile: 'hermes-stable' }]],
};
