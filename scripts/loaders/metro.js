const expoTransformer = require('@expo/metro-config/babel-transformer');
const { sqlModule } = require('./sqlModule');

function sourceOf({ filename, src }) {
  if (filename.endsWith('.sql')) return sqlModule(src);
  // zip.js can load extra codecs by address. We use none, and Hermes cannot compile that `import()`.
  if (filename.includes('@zip.js'))
    return src.replace(/import\(\/\* webpackIgnore[^)]*\)/, 'Promise.reject()');
  return src;
}

module.exports = {
  ...expoTransformer,
  transform: (file) => expoTransformer.transform({ ...file, src: sourceOf(file) }),
};
