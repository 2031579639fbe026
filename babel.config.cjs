const path = require('node:path');

const APP_PATHS = ['App.js', 'src'].map(name => path.join(__dirname, name));

const isAppSource = filePath =>
  APP_PATHS.some(appPath => filePath?.startsWith(appPath)) &&
  !filePath.endsWith('.test.js');

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // An import of the app is evaluated at its first use, not at launch.
      test: isAppSource,
      plugins: [
        ['@babel/plugin-transform-modules-commonjs', {lazy: () => true}],
      ],
    },
  ],
};
