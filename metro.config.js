const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.resolver.sourceExts.push('sql');
config.resolver.assetExts.push('wasm');
config.resolver.blockList.push(/^(\.cache|\.tools|dist|test-results)[\\/]/);
config.transformer.babelTransformerPath = require.resolve('./scripts/loaders/metro');
// A module is then run when it is first used, not at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

const installedFile = (file) => ({
  type: 'sourceFile',
  filePath: path.join(__dirname, 'node_modules', file),
});

config.resolver.resolveRequest = (context, name, platform) => {
  // ECharts pins a tslib whose "import" entry crashes under Metro.
  if (name === 'tslib') return installedFile('tslib/tslib.es6.js');
  // This package's exports map hides its own web file.
  if (platform === 'web' && name === '@wuba/react-native-echarts/svgChart') {
    return installedFile('@wuba/react-native-echarts/lib/module/svg/svgChart.web.js');
  }
  return context.resolveRequest(context, name, platform);
};

module.exports = config;
