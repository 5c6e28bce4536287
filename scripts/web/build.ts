import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { exportCommand, offlineEnv } from '../expo';
import { fingerprint } from './fingerprint';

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
  const { status, stdout, stderr } = spawnSync(process.execPath, exportCommand(['web'], staging), {
    cwd: ROOT,
    env: offlineEnv,
    encoding: 'utf8',
  });
  if (status !== 0) {
    console.error(`${stdout}${stderr}\nThe web app could not be built.`);
    process.exit(1);
  }
  writeFileSync(path.join(staging, STAMP), current);
  rmSync(WEB_APP, { recursive: true, force: true });
  renameSync(staging, WEB_APP);
}
