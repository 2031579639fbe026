import path from 'node:path';
import {createMetroConfig} from '../metro.config.js';

export default {
  ...createMetroConfig(import.meta.dirname),
  watchFolders: [path.dirname(import.meta.dirname)],
};
