// Jest transforms each file again for each project, though Babel does the same for both phones.
const babelJest = require('babel-jest').default;

const results = new Map();

exports.createTransformer = config => {
  const babel = babelJest.createTransformer(config);
  function process(source, file, options) {
    if (results.get(file)?.source !== source) {
      results.set(file, { source, result: babel.process(source, file, options) });
    }
    return results.get(file).result;
  }
  return { ...babel, process };
};
