module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', {alias: {'@': './src'}}],
    'react-native-worklets/plugin',
  ],
  env: {
    // Metro implements `import()` itself; Jest's CommonJS runtime does not.
    test: {plugins: ['@babel/plugin-transform-dynamic-import']},
  },
};
