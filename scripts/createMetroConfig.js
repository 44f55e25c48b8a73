const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = path.dirname(__dirname);

/** Builds the Metro configuration that both Expo project roots, `.` and `dev/`, share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [repositoryRoot];
  // Metro would otherwise watch the server's virtual environment and database.
  config.resolver.blockList = [
    config.resolver.blockList,
    /[\\/]server[\\/]\.(venv|data)[\\/]/,
  ].flat();
  return withNativeWind(config, {
    input: path.join(repositoryRoot, 'global.css'),
    // NativeWind defaults to 14 on phones, whereas Tailwind's scale assumes 16.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
