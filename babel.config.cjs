module.exports = {
  presets: ['babel-preset-expo'],
  // Keeps the unused components of React Native Paper out of release bundles.
  env: { production: { plugins: ['react-native-paper/babel'] } },
}
