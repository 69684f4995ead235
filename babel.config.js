module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { alias: { '@': './src' } }],
    // The worklets plugin must run last.
    'react-native-worklets/plugin',
  ],
};
