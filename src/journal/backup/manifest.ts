import * as z from 'zod/mini';
import { migrations } from '@/db/migrate';
import { PICTURE_PATH } from '@/domain/photos/picture';
import { Refusal } from './refusal';

export const MANIFEST = 'manifest.json';
export const APP = 'game-session-diary';

const MB = 1024 * 1024;
export const limits = { fileBytes: 64 * MB, tableBytes: 512 * MB, files: 200_000 };

const TABLE_PATH = /^tables\/\w+-\d+\.json$/;

const count = z.int().check(z.nonnegative());
const file = z.object({ path: z.string(), size: count, sha256: z.string() });
const heading = z.object({ app: z.literal(APP), format: z.int().check(z.positive()) });
const manifest = z.extend(heading, {
  createdAt: count.check(z.lt(Date.UTC(9999, 0))),
  tables: z.array(
    z.object({ name: z.string(), columns: z.array(z.string()), rows: count, parts: z.array(file) }),
  ),
  pictures: z.array(file),
  /** Pictures that the rows name and the archive does not hold. In a snapshot that is all of them. */
  picturesLeftOut: z.array(z.string()),
});

export type ListedFile = z.infer<typeof file>;
export type Manifest = z.infer<typeof manifest>;

export function partsOf({ tables }: Manifest): ListedFile[] {
  return tables.flatMap(({ parts }) => parts);
}

export function bytesOf(files: readonly { size: number }[]): number {
  return files.reduce((sum, { size }) => sum + size, 0);
}

export function readManifest(json: unknown): Manifest {
  const head = heading.safeParse(json);
  if (!head.success) throw new Refusal('notBackup');
  if (head.data.format > migrations.length) throw new Refusal('newer');
  const { data } = manifest.safeParse(json);
  if (!data) throw new Refusal('damaged', MANIFEST);
  const parts = partsOf(data);
  const stray =
    parts.find(({ path }) => !TABLE_PATH.test(path)) ??
    data.pictures.find(({ path }) => !PICTURE_PATH.test(path));
  if (stray) throw new Refusal('badPath', stray.path);
  const files = [...parts, ...data.pictures];
  if (
    files.length > limits.files ||
    bytesOf(parts) > limits.tableBytes ||
    files.some(({ size }) => size > limits.fileBytes)
  )
    throw new Refusal('tooLarge');
  return data;
}
