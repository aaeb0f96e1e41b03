// This project only serves JavaScript. Native settings stay in the root project, which builds the app.
const { name, slug, version, scheme, orientation, userInterfaceStyle } =
  require('../app.json').expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};
