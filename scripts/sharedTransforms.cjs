// Metro's transformer for the check that both phone bundles build. Babel is most of that work, and
// gives iOS and Android the same code for a file that never asks which it is on.
const expo = require(require('expo/metro-config').getDefaultConfig(process.cwd()).transformerPath);

const shared = new Map();

exports.transform = (config, projectRoot, filename, source, options) => {
  const transform = () => expo.transform(config, projectRoot, filename, source, options);
  if (options.type !== 'module' || /Platform\b|EXPO_OS/.test(source.toString())) return transform();
  if (!shared.has(filename)) shared.set(filename, transform());
  return shared.get(filename);
};
