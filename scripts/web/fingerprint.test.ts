import { mkdirSync, mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fingerprint } from './fingerprint';

test('the web app is stale only after a change to what goes into it', () => {
  const root = mkdtempSync(path.join(tmpdir(), 'diary-fingerprint-'));
  const file = (name) => path.join(root, name);
  mkdirSync(file('src/db'), { recursive: true });
  writeFileSync(file('src/db/a.sql'), 'one');
  const built = fingerprint(root, {});

  writeFileSync(file('src/db/a.sql'), 'one');
  writeFileSync(file('src/db/a.test.ts'), 'test');
  writeFileSync(file('README.md'), 'words');
  expect(fingerprint(root, { PORT: '1' })).toBe(built);

  expect(fingerprint(root, { EXPO_PUBLIC_FLAG: '1' })).not.toBe(built);
  writeFileSync(file('src/db/a.sql'), 'two');
  const edited = fingerprint(root, {});
  expect(edited).not.toBe(built);
  renameSync(file('src/db/a.sql'), file('src/db/b.sql'));
  expect(fingerprint(root, {})).not.toBe(edited);
  rmSync(root, { recursive: true });
});
