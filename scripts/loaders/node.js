const { readFileSync } = require('node:fs');
const { sqlModule } = require('./sqlModule');

require.extensions['.sql'] = (module, file) =>
  module._compile(sqlModule(readFileSync(file, 'utf8')), file);
