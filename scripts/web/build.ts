import { existsSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { exportArgs, runExpo } from '../expo';
import { fingerprint } from './fingerprint';
import { addOffline } from './offline/addOffline';

const ROOT = path.resolve(__dirname, '../..');
const STAMP = '.fingerprint';

export const WEB_APP = path.join(ROOT, 'dist');

/** Exports the web app unless it is up to date. A failed export leaves the last good one. */
export function buildWeb(): void {
  const current = fingerprint(ROOT, process.env);
  const stamp = path.join(WEB_APP, STAMP);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;

  console.error('Building the web app…');
  const staging = path.join(ROOT, '.cache', 'web');
  runExpo(ROOT, exportArgs(['web'], staging));
  addOffline(staging);
  writeFileSync(path.join(staging, STAMP), current);
  rmSync(WEB_APP, { recursive: true, force: true });
  renameSync(staging, WEB_APP);
}
