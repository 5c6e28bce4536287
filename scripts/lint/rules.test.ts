import { spawnSync } from 'node:child_process';
import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  realpathSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const DIRECTION = 'import/no-restricted-paths';
const BANNED = '@typescript-eslint/no-restricted-imports';
const LAYERS = ['app', 'features', 'journal', 'db', 'domain', 'platform', 'ui', 'testing'];

const from = (source) => `export { value } from '${source}';`;
const query = (call) => `export function clear(tx: any): unknown { return tx.${call}; }`;

/** A file, its text, and the one rule that it breaks, if any. */
const CASES = [
  ['domain/up.ts', from('@/db/value'), DIRECTION],
  ['domain/relative.ts', from('../db/value'), DIRECTION],
  ['db/up.ts', from('@/journal/value'), DIRECTION],
  ['journal/up.ts', from('@/features/value'), DIRECTION],
  ['features/up.ts', from('@/app/value'), DIRECTION],
  ['features/database.ts', from('@/db/value'), DIRECTION],
  ['features/lazy.ts', "export const database = import('@/db/value');", DIRECTION],
  ['ui/journal.ts', from('@/journal/value'), DIRECTION],
  ['platform/ui.ts', from('@/ui/value'), DIRECTION],
  ['app/testing.ts', from('@/testing/value'), DIRECTION],
  ['domain/react.ts', from('react'), BANNED],
  ['domain/sql.ts', from('drizzle-orm'), BANNED],
  ['art/expo.ts', from('expo-font'), BANNED],
  ['journal/native.ts', from('react-native'), BANNED],
  ['journal/adapter.ts', from('@/platform/value'), BANNED],
  ['features/sql.ts', from('drizzle-orm/sqlite-core'), BANNED],
  ['features/text.ts', "export { Text } from 'react-native';", BANNED],
  ['app/input.ts', "export { TextInput } from 'react-native';", BANNED],
  ['domain/hen.ts', "export { egg } from '@/domain/egg';", 'import/no-cycle'],
  ['domain/egg.ts', "export { hen } from './hen';", 'import/no-cycle'],
  ['journal/delete.ts', query('delete(1)'), 'drizzle/enforce-delete-with-where'],
  ['journal/update.ts', query('update(1).set({})'), 'drizzle/enforce-update-with-where'],
  [
    'domain/untyped.ts',
    'export function one() { return 1; }',
    '@typescript-eslint/explicit-function-return-type',
  ],
  ['domain/floating.test.ts', 'Promise.resolve();', '@typescript-eslint/no-floating-promises'],
  ['features/down.ts', from('@/journal/value'), null],
  ['journal/types.ts', "export type { value } from '@/platform/value';", null],
  ['journal/where.ts', query('delete(1).where(1)'), null],
  ['ui/text.ts', "export { Text } from 'react-native';", null],
  ['domain/exempt.test.ts', from('@/app/value'), null],
];

let project;
let broken;

function write(file, text) {
  const target = path.join(project, 'src', file);
  mkdirSync(path.dirname(target), { recursive: true });
  writeFileSync(target, text);
}

beforeAll(() => {
  project = realpathSync(mkdtempSync(path.join(tmpdir(), 'diary-lint-')));
  for (const file of [
    'eslint.config.js',
    'package.json',
    'scripts/lint/layers.js',
    'tsconfig.json',
    'tsconfig.lint.json',
  ]) {
    cpSync(file, path.join(project, file));
  }
  symlinkSync(path.resolve('node_modules'), path.join(project, 'node_modules'), 'junction');
  for (const layer of LAYERS) write(`${layer}/value.ts`, 'export const value = 1;');
  for (const [file, text] of CASES) write(file, text);

  const eslint = ['node_modules/eslint/bin/eslint.js', '--format=json', 'src'];
  const { stdout, stderr } = spawnSync(process.execPath, eslint, {
    cwd: project,
    encoding: 'utf8',
  });
  if (!stdout) throw new Error(stderr);
  broken = new Map(
    JSON.parse(stdout).map(({ filePath, messages }) => [
      filePath,
      messages.map(({ ruleId }) => ruleId),
    ]),
  );
});

afterAll(() => rmSync(project, { recursive: true }));

test.each(CASES)('%s: %s', (file, _text, rule) => {
  expect(broken.get(path.join(project, 'src', file))).toEqual(rule ? [rule] : []);
});
