const { name, slug, version, scheme, orientation, userInterfaceStyle } =
  require('../app.json').expo;

// Native code is built from apps/mobile, so this project needs no plugins or icons.
module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};
