import { readFileSync } from 'node:fs';

const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));

/** The folders of the packages that can end up in the app, nested ones included. */
export const shipped = Object.entries<{ dev?: true }>(packages)
  .filter(([folder, { dev }]) => folder !== '' && !dev)
  .map(([folder]) => folder);
