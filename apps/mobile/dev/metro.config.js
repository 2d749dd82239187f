const config = require('../metro.base').createMetroConfig(__dirname);

// The browser preview's database is a WebAssembly build of SQLite.
config.resolver.assetExts.push('wasm');

module.exports = config;
