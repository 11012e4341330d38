const { name, slug, version, orientation, userInterfaceStyle } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  extra: { apiPort: process.env.PORT || '3000' },
};
