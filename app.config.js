/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Kettletime',
  slug: 'kettletime',
  scheme: 'kettletime',
  version: require('./package.json').version,
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
};
