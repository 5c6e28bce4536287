import { getTableColumns, sql, type InferInsertModel } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Db } from './database';

const ROWS_AT_ONCE = 2000;

/**
 * Goes around a JSON array of rows. Each is parsed once here, not once a column, which halves an
 * insert. The offset keeps SQLite from folding this into the outer query.
 */
export const PARSED_ROWS = [
  '(select jsonb(value) value from json_each(',
  ') limit -1 offset 0)',
] as const;

/**
 * Inserts rows as JSON that SQLite takes apart itself. For thousands of rows that is many times
 * quicker than building and binding a statement for them.
 */
export async function insertMany<Table extends SQLiteTable>(
  db: Db,
  table: Table,
  rows: readonly InferInsertModel<Table>[],
): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const names = sql.raw(columns.map(([key]) => `"${toSnakeCase(key)}"`).join(', '));
  const values = sql.raw(columns.map((_, at) => `value ->> ${at}`).join(', '));
  const cells = (row: Record<string, unknown>): unknown[] =>
    columns.map(([key, column]) => {
      const value = row[key] ?? column.default ?? null;
      return value === null ? null : column.mapToDriverValue(value);
    });
  for (let from = 0; from < rows.length; from += ROWS_AT_ONCE) {
    const json = JSON.stringify(rows.slice(from, from + ROWS_AT_ONCE).map(cells));
    await db.run(
      sql`insert into ${table} (${names}) select ${values} from ${sql.raw(PARSED_ROWS[0])}${json}${sql.raw(PARSED_ROWS[1])}`,
    );
  }
}
