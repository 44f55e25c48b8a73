module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Rewrites Paper's barrel imports, so that bundles and tests load only the components in use.
  plugins: ['react-native-paper/babel'],
};
