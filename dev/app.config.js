import {createAppConfig} from '../app.config.js';

const appConfig = createAppConfig('..');

export default {
  ...appConfig,
  platforms: [...appConfig.platforms, 'web'],
  web: {favicon: appConfig.icon},
};
