const { getDefaultConfig } = require('expo/metro-config');

/** Shared, so that development runs the same modules as the release. */
exports.getBaseConfig = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);

  // Without "module", @hookform/resolvers bundles react-hook-form again.
  config.resolver.resolverMainFields = [
    'react-native',
    'browser',
    'module',
    'main',
  ];

  // Babel compiles imports, as in bare React Native. Expo's own way adds a getter
  // for every export, which makes the bytecode larger.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false },
  });

  return config;
};
