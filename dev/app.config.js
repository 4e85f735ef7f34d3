const config = require('../app.config');

// Paths in the config are relative to the project, which here is this folder.
const fromHere = (_key, value) =>
  typeof value === 'string' ? value.replace(/^\.\/assets/, '../assets') : value;

module.exports = {
  ...JSON.parse(JSON.stringify(config), fromHere),
  plugins: [],
};
