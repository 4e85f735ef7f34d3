const { cpSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const root = path.dirname(__dirname);

// Expo serves a public folder only from inside the project.
cpSync(path.join(root, 'public'), path.join(__dirname, 'public'), {
  recursive: true,
});

const config = getDefaultConfig(__dirname);
config.watchFolders = [root];

module.exports = config;
