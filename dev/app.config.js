const { expo } = require('../app.json');

// Icons, the splash screen and plugins belong to the native build, which the root produces.
const { name, slug, version, scheme, userInterfaceStyle } = expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
