// Metro transforms each file again for each platform, though all that differs is `Platform.OS` and
// `Platform.select`, which it inlines, and which pictures it picks. This does the others once.
const { transformerPath } = require('../../metro.config');

const worker = require(transformerPath);
const results = new Map();

function transform(config, root, file, source, options) {
  const run = () => worker.transform(config, root, file, source, options);
  // The whole word, since each file of React Native is headed “Meta Platforms”.
  if (options.type === 'asset' || /\bPlatform\b/.test(source)) return run();
  if (!results.has(file)) results.set(file, run());
  return results.get(file);
}

module.exports = { getCacheKey: worker.getCacheKey, transform };
