const { dirname } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// SQLite on the web is WebAssembly.
config.resolver.assetExts.push('wasm');

// They are installed only as the router's peers. The gesture library loads them if it finds them, which would add
// a sixth to the page.
const UNUSED_ON_WEB = ['react-native-reanimated', 'react-native-worklets'];
// The same icons as plain SVG elements, which a browser draws with far less script.
const WEB_ICONS = `${dirname(require.resolve('lucide-react/package.json'))}/dist/esm/icons`;

const onWeb = (name) =>
  UNUSED_ON_WEB.includes(name)
    ? `${name}/absent`
    : name.replace(/^lucide-react-native\/icons\/(.+)/, (_, icon) => `${WEB_ICONS}/${icon}.mjs`);
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, platform === 'web' ? onWeb(name) : name, platform);

// A page runs a module when it is first used, so that it starts sooner.
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});

module.exports = config;
