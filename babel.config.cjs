module.exports = {
  presets: ['babel-preset-expo'],
  // Jest cannot run import(), which screens are loaded with.
  env: { test: { plugins: ['dynamic-import-node'] } },
};
