const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const escapeStringRegexp = require('escape-string-regexp');

const serverDirectory = path.join(__dirname, 'server', path.sep);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The server is a separate package, which Metro need not watch.
  resolver: {
    blockList: [new RegExp(`^${escapeStringRegexp(serverDirectory)}`)],
  },
});
