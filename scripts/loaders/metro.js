const expoTransformer = require('@expo/metro-config/babel-transformer');
const { sqlModule } = require('./sqlModule');

module.exports = {
  ...expoTransformer,
  transform: (file) =>
    expoTransformer.transform(
      file.filename.endsWith('.sql') ? { ...file, src: sqlModule(file.src) } : file,
    ),
};
