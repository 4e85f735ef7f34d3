const { cpSync } = require('node:fs');

// Expo serves a public folder only from inside the project.
cpSync(`${__dirname}/../public`, `${__dirname}/public`, { recursive: true });

module.exports = require('../metro.shared')(__dirname);
