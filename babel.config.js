module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  // The browser and phone tests run what it compiles. It would add a minute to the unit tests.
  plugins: api.env('test') ? [] : ['babel-plugin-react-compiler'],
});
