const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../../metro.config');

// The preview renders react-native with react-native-web. No other module is replaced.
module.exports = mergeConfig(phoneConfig, {
  projectRoot: path.resolve(__dirname, '../..'),
  reporter: { update: () => {} },
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  serializer: { getPolyfills: () => [], getModulesRunBeforeMainModule: () => [] },
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
});
