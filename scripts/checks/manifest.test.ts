import { readFileSync } from 'node:fs';
import { manifestProblems, PERMISSIONS } from './manifest';

const permission = (name, extra = '', tag = 'uses-permission') =>
  `<${tag} android:name="android.permission.${name}" ${extra}/>`;
const excluding = (way) => `<${way}><exclude domain="file" path="."/></${way}>`;

const problems = ({
  own = '',
  library = permission('INTERNET'),
  allowBackup = false,
  rules = '@xml/rules',
  excluded = ['cloud-backup', 'device-transfer'],
  scheme = 'gamesessiondiary',
}) =>
  manifestProblems(
    {
      manifest: `<manifest>${own}<application android:allowBackup="${allowBackup}" android:dataExtractionRules="${rules}">
        <data android:scheme="${scheme}"/></application></manifest>`,
      libraryManifests: [`<manifest>${library}</manifest>`, '<manifest/>'],
      resource: () =>
        `<data-extraction-rules>${excluded.map(excluding).join('')}</data-extraction-rules>`,
    },
    ['INTERNET'],
  );

test('expected and blocked permissions pass', () => {
  const own = permission('INTERNET') + permission('RECORD_AUDIO', 'tools:node="remove"');
  expect(problems({ own, library: permission('RECORD_AUDIO') })).toEqual([]);
});

const own = permission('INTERNET');

test.each([
  ['RECORD_AUDIO', { own: permission('RECORD_AUDIO') }],
  ['READ_CONTACTS', { own, library: permission('READ_CONTACTS') }],
  ['READ_SMS', { own, library: permission('READ_SMS', '', 'uses-permission-sdk-23') }],
  ['Missing permission INTERNET', { library: '' }],
  ['dataExtractionRules', { rules: '' }],
  ['device-transfer', { excluded: ['cloud-backup'] }],
  ['allowBackup', { allowBackup: true }],
  ['links', { scheme: 'other' }],
])('a manifest is refused over %s', (cause, project) => {
  expect(problems(project)).toEqual([expect.stringContaining(cause)]);
});

test('the privacy page names exactly the permissions that a build can have', () => {
  const rows = readFileSync('docs/privacy.md', 'utf8').match(/^\|.*/gm).join();
  expect(rows.match(/(?<=`)[A-Z_]+(?=`)/g).sort()).toEqual([...PERMISSIONS.apk].sort());
});
