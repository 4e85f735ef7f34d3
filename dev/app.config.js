const config = require('../app.config');

// The config's paths are relative to the root, and this folder is another project.
const absolute = (_key, value) =>
  typeof value === 'string' && value.startsWith('./assets/')
    ? require.resolve(`.${value}`)
    : value;

module.exports = JSON.parse(
  JSON.stringify({ ...config, plugins: [] }),
  absolute,
);
