import path from 'node:path';
import {getDefaultConfig} from 'expo/metro-config.js';

export default {
  ...getDefaultConfig(import.meta.dirname),
  watchFolders: [path.dirname(import.meta.dirname)],
};
