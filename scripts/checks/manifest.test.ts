import { manifestProblems } from './manifest';

const permission = (name, extra = '') =>
  `<uses-permission android:name="android.permission.${name}" ${extra}/>`;
const library = (name) => `<manifest>${permission(name)}</manifest>`;
const app = ({
  permissions = '',
  allowBackup = false,
  rules = '@xml/rules',
  scheme = 'gamesessiondiary',
} = {}) =>
  `<manifest>${permissions}<application android:allowBackup="${allowBackup}" android:dataExtractionRules="${rules}">
    <data android:scheme="${scheme}"/></application></manifest>`;

test('expected and blocked permissions pass', () => {
  const permissions = permission('INTERNET') + permission('RECORD_AUDIO', 'tools:node="remove"');
  expect(manifestProblems(app({ permissions }), [library('RECORD_AUDIO'), '<manifest/>'])).toEqual(
    [],
  );
});

test.each([
  ['RECORD_AUDIO', app({ permissions: permission('RECORD_AUDIO') }), []],
  ['READ_CONTACTS', app(), [library('READ_CONTACTS')]],
  ['dataExtractionRules', app({ rules: '' }), []],
  ['allowBackup', app({ allowBackup: true }), []],
  ['links', app({ scheme: 'other' }), []],
])('a manifest is refused over %s', (cause, xml, libraries) => {
  expect(manifestProblems(xml, libraries)).toEqual([expect.stringContaining(cause)]);
});
