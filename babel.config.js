module.exports = {
  presets: ['module:@react-native/babel-preset'],
  overrides: [
    {
      // Libraries are left as their authors built them.
      include: ['./App.tsx', './src'],
      plugins: ['babel-plugin-react-compiler'],
    },
  ],
};
