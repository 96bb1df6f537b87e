const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// A release has the API address inlined. Without this key, a cached module would keep the old one.
config.cacheVersion = `${config.cacheVersion}:${process.env.EXPO_PUBLIC_API_URL}`;

module.exports = config;
