const { name, slug, scheme, version } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', lang: 'ja' },
  extra: { router: { sitemap: false } },
  experiments: { reactCompiler: true },
};
