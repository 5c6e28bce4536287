import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const INPUTS = [
  'app.config.ts',
  'assets',
  'babel.config.js',
  'index.ts',
  'metro.config.js',
  'modules',
  'package-lock.json',
  'public',
  'scripts/loaders',
  'scripts/web',
  'src',
  'tsconfig.json',
];

function filesIn(entry: string): string[] {
  if (!existsSync(entry) || /\.test\.tsx?$/.test(entry)) return [];
  if (statSync(entry).isFile()) return [entry];
  return readdirSync(entry)
    .sort()
    .flatMap((name) => filesIn(path.join(entry, name)));
}

/** Changes when anything that goes into the web app does. Contents count, file times do not. */
export function fingerprint(root: string, env: Record<string, string | undefined>): string {
  const settings = Object.entries(env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const hash = createHash('sha1').update(JSON.stringify(settings.sort()));
  for (const file of INPUTS.flatMap((input) => filesIn(path.join(root, input)))) {
    hash.update(`\0${path.relative(root, file)}\0`).update(readFileSync(file));
  }
  return hash.digest('hex');
}
