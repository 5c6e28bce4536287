const { readFileSync } = require('node:fs');
const { createHash } = require('node:crypto');
const path = require('node:path');
const esbuild = require('esbuild');
const { sqlModule } = require('./sqlModule');

const LOADERS = { '.ts': 'ts', '.tsx': 'tsx' };
const MODULE_SYNTAX = /^(import|export)\b/m;
const transformerSource = readFileSync(__filename);

/** Turns TypeScript and ES modules into CommonJS, many times faster than Babel does. */
module.exports = {
  getCacheKey: (source, file) =>
    createHash('sha1')
      .update(transformerSource)
      .update(`${esbuild.version}\0${file}\0${source}`)
      .digest('hex'),

  process(source, file) {
    const extension = path.extname(file);
    if (extension === '.sql') return { code: sqlModule(source) };
    const loader = LOADERS[extension] ?? 'js';
    if (loader === 'js' && !MODULE_SYNTAX.test(source)) return { code: source };
    return esbuild.transformSync(source, {
      loader,
      format: 'cjs',
      jsx: 'automatic',
      target: 'node22',
      supported: { 'dynamic-import': false },
      sourcefile: file,
      sourcemap: !file.includes('node_modules'),
    });
  },
};
