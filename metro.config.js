import {getDefaultConfig} from 'expo/metro-config.js';

export function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // A module is evaluated at its first use, which keeps it out of the launch.
  config.transformer.getTransformOptions = async () => ({
    transform: {experimentalImportSupport: true, inlineRequires: true},
  });
  return config;
}

export default createMetroConfig(import.meta.dirname);
