const path = require('node:path');

const APP_PATHS = ['App.js', 'src'].map(name => path.join(__dirname, name));

const isAppSource = filePath =>
  APP_PATHS.some(appPath => filePath?.startsWith(appPath)) &&
  !filePath.endsWith('.test.js');

// An import of the app is evaluated at its first use, not at launch.
const LAZY_IMPORTS = {
  test: isAppSource,
  plugins: [['@babel/plugin-transform-modules-commonjs', {lazy: () => true}]],
};

module.exports = api => ({
  presets: ['babel-preset-expo'],
  // With Fast Refresh, the lazy transform yields a bundle that throws at launch.
  overrides: api.caller(caller => caller?.isDev) ? [] : [LAZY_IMPORTS],
});
