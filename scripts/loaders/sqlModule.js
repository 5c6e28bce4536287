/**
 * A .sql file is a module whose default export is its text. Inlining the text into the importer
 * instead would leave an edited migration stale in every transform cache.
 */
exports.sqlModule = (sql) => `module.exports = ${JSON.stringify(sql)};`;
