/** Lets Metro read the app and the installed packages, which are outside this directory. */
const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

module.exports = {
  ...getDefaultConfig(__dirname),
  watchFolders: [path.join(__dirname, '..'), path.join(__dirname, '../../node_modules')],
};
