module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Rewrites Paper's barrel imports, so that release bundles hold only the components in use.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
