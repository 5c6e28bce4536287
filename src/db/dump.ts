import type { SqlDriver } from './driver';
import { PARSED_ROWS } from './insertMany';
import { formatVersion, migrations, reshape } from './migrate';

const ROWS_A_PART = 2000;

export interface TableDump {
  name: string;
  columns: string[];
  rows: number;
  /** Each is a JSON array of rows, and a row is an array of values. */
  parts: string[];
}

/** Every row of a journal, at whichever format it has. */
export interface Dump {
  format: number;
  tables: TableDump[];
}

async function tableNames(driver: SqlDriver): Promise<string[]> {
  const rows = await driver.query(
    `select name from sqlite_master where type = 'table' and name not like 'sqlite%' order by name`,
    [],
  );
  return rows.map(([name]) => String(name));
}

async function columnsOf(
  driver: SqlDriver,
  table: string,
): Promise<{ name: string; real: boolean }[]> {
  const rows = await driver.query('select name, type from pragma_table_info(?)', [table]);
  return rows.map(([name, type]) => ({ name: String(name), real: /real/i.test(String(type)) }));
}

/** The caller keeps everyone else off the connection, which makes the dump one moment's. */
export async function dump(driver: SqlDriver): Promise<Dump> {
  const tables: TableDump[] = [];
  for (const name of await tableNames(driver)) {
    const columns = await columnsOf(driver, name);
    // JSON would round a fraction to 15 digits. `quote` writes all that it takes to read it back.
    const cells = columns.map(({ name: column, real }) =>
      real ? `json(iif("${column}" is null, 'null', quote("${column}")))` : `"${column}"`,
    );
    const part = `select max(at), count(*), json_group_array(json_array(${cells.join(', ')}))
      from (select rowid as at, * from "${name}" where rowid > ? order by rowid limit ${ROWS_A_PART})`;
    const table: TableDump = {
      name,
      columns: columns.map((column) => column.name),
      rows: 0,
      parts: [],
    };
    for (let after = -1, count = ROWS_A_PART; count === ROWS_A_PART;) {
      const [[last, rows, json] = []] = await driver.query(part, [after]);
      [after, count] = [Number(last), Number(rows)];
      table.rows += count;
      if (count > 0) table.parts.push(String(json));
    }
    tables.push(table);
  }
  return { format: await formatVersion(driver), tables };
}

export class UnfitDumpError extends Error {}

async function fill(driver: SqlDriver, name: string, table: TableDump | undefined): Promise<void> {
  const columns = (await columnsOf(driver, name)).map((column) => column.name);
  if (table?.columns.join() !== columns.join()) throw new UnfitDumpError(name);
  // Names come from our own schema, never from the dump.
  const insert = `insert into "${name}" select ${columns.map((_, at) => `value ->> ${at}`).join(', ')} from ${PARSED_ROWS.join('?')}`;
  for (const part of table.parts) {
    await driver.query(insert, [part]).catch((error: unknown) => {
      throw /constraint|mismatch|malformed JSON/.test(String(error))
        ? new UnfitDumpError(name)
        : error;
    });
  }
  const [[rows] = []] = await driver.query(`select count(*) from "${name}"`, []);
  if (rows !== table.rows) throw new UnfitDumpError(name);
}

export interface LoadOptions {
  scripts?: readonly string[];
  check?: (driver: SqlDriver) => Promise<void>;
}

/**
 * Replaces the whole journal in one transaction. The tables are made as they were at the dump's
 * format, filled, taken through the later migrations and given to `check`, which may refuse them.
 */
export function load(
  driver: SqlDriver,
  { format, tables }: Dump,
  { scripts = migrations, check }: LoadOptions = {},
): Promise<void> {
  return reshape(driver, scripts.length, async () => {
    for (const name of await tableNames(driver)) await driver.exec(`drop table "${name}"`);
    for (const script of scripts.slice(0, format)) await driver.exec(script);
    for (const name of await tableNames(driver)) {
      await fill(
        driver,
        name,
        tables.find((table) => table.name === name),
      );
    }
    for (const script of scripts.slice(format)) await driver.exec(script);
    await check?.(driver);
  });
}
