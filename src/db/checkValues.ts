import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import * as z from 'zod/mini';
import { speciesIds } from '@/domain/creatures/speciesIds';
import { gameKinds } from '@/domain/games/game';
import { genres } from '@/domain/games/genres';
import { PICTURE_PATH } from '@/domain/photos/picture';
import { questTemplates } from '@/domain/quests/quests';
import { moods } from '@/domain/sessions/session';
import { languages, type Settings } from '@/domain/settings/settings';
import { cosmeticIds } from '@/domain/shop/cosmetics';
import type { SqlDriver } from './driver';
import { UnfitDumpError } from './dump';
import * as schema from './schema';

const { cosmetics, creatures, drafts, games, meals, photos, quests, rolls, sessions, timer } =
  schema;

const DAY_COLUMN = /^(day|monday|firstDay|\w+On)$/;

const flavour = z.enum([...genres, ...gameKinds]);
const species = z.enum(speciesIds);
const picturePath = z.string().check(z.regex(PICTURE_PATH));

/** What the columns' own types do not say. */
const shapes = new Map<SQLiteColumn, z.ZodMiniType>([
  [cosmetics.id, z.enum(cosmeticIds)],
  [creatures.speciesId, species],
  [creatures.diet, z.partialRecord(flavour, z.number())],
  [games.coverPath, picturePath],
  [meals.flavours, z.array(flavour)],
  [meals.favoured, z.array(species)],
  [photos.path, picturePath],
  [photos.thumbPath, picturePath],
  [quests.templateId, z.enum(Object.keys(questTemplates))],
  [rolls.values, z.array(z.number())],
  [sessions.mood, z.literal(moods)],
  [sessions.pauses, z.array(z.object({ afterMs: z.number(), lengthMs: z.number() }))],
  [sessions.expansions, z.array(z.string())],
  [
    sessions.scoreSheet,
    z.object({
      columns: z.array(z.object({ name: z.string() })),
      rounds: z.array(z.object({ name: z.string(), scores: z.array(z.nullable(z.number())) })),
    }),
  ],
  [timer.runs, z.array(z.object({ from: z.number(), to: z.nullable(z.number()) }))],
]);

const settings: Record<keyof Settings, z.ZodMiniType> = {
  language: z.nullable(z.enum(languages)),
  town: z.nullable(z.object({ name: z.string(), latitude: z.number(), longitude: z.number() })),
  liveWeather: z.boolean(),
  breakReminder: z.boolean(),
  catalogueLookup: z.boolean(),
  lastBackupAt: z.nullable(z.number()),
};

/** SQL that holds for a value of the column's type. */
function fits(key: string, column: SQLiteColumn): string {
  const name = `"${toSnakeCase(key)}"`;
  if (column.enumValues) return `${name} in ('${column.enumValues.join("', '")}')`;
  if (DAY_COLUMN.test(key)) return `${name} is date(${name})`;
  if (column.dataType === 'json' || column === drafts.value || column === schema.settings.value)
    return `json_valid(${name})`;
  return `typeof(${name}) in (${column.dataType === 'string' ? "'text'" : "'integer', 'real'"})`;
}

/**
 * Rejects with the first column that holds a value which the app never writes. A backup's checksums
 * show only that it is whole, and it may have been edited.
 */
export async function checkValues(driver: SqlDriver): Promise<void> {
  for (const table of Object.values(schema)) {
    const from = getTableName(table);
    const columns = Object.entries<SQLiteColumn>(getTableColumns(table));
    const faults = columns.map(([key, column]) => {
      const name = toSnakeCase(key);
      return `when "${name}" is not null and not ${fits(key, column)} then '${name}'`;
    });
    const [[unfit] = []] = await driver.query(
      `select case ${faults.join(' ')} end as unfit from "${from}" where unfit is not null limit 1`,
      [],
    );
    if (unfit) throw new UnfitDumpError(`${from}.${String(unfit)}`);
    for (const [key, column] of columns) {
      const shape = shapes.get(column);
      if (!shape) continue;
      const name = toSnakeCase(key);
      const values = await driver.query(
        `select distinct "${name}" from "${from}" where "${name}" is not null`,
        [],
      );
      if (values.some(([value]) => !shape.safeParse(column.mapFromDriverValue(value)).success))
        throw new UnfitDumpError(`${from}.${name}`);
    }
  }
  const [[orphaned] = []] = await driver.query('PRAGMA foreign_key_check', []);
  if (orphaned) throw new UnfitDumpError(String(orphaned));
  for (const [key, value] of await driver.query('select key, value from settings', [])) {
    if (settings[key as keyof Settings]?.safeParse(JSON.parse(String(value))).success === false)
      throw new UnfitDumpError(`settings.${String(key)}`);
  }
}
