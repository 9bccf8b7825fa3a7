const path = require('node:path');
const { getConfig } = require('expo/config');

// Native settings belong to the development client, which is built from the root.
const { name, slug, scheme, version } = getConfig(path.dirname(__dirname), { skipPlugins: true }).exp;

module.exports = {
  name,
  slug,
  scheme,
  version,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../assets/images/favicon.png' },
  plugins: [['expo-router', { asyncRoutes: { web: true } }]],
  experiments: { reactCompiler: true },
};
