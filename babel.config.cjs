module.exports = {
  presets: ['babel-preset-expo'],
  // Leaves the parts of Paper that we don't use out of the bundle.
  plugins: ['react-native-paper/babel'],
};
