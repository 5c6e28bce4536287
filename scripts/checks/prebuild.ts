import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpo } from '../expo';
import { manifestProblems, PERMISSIONS } from './manifest';
import { purposeProblems } from './purposes';
import { shipped } from './shipped';

const NOT_COPIED = /^(\..+|android|dist|ios|node_modules|test-results)$/;

// Prebuild writes android/ and ios/ and edits package.json, so it gets a copy of the project.
const project = mkdtempSync(path.join(tmpdir(), 'diary-prebuild-'));
process.on('exit', () => rmSync(project, { recursive: true }));
cpSync('.', project, { recursive: true, filter: (file) => !NOT_COPIED.test(file) });
symlinkSync(path.resolve('node_modules'), path.join(project, 'node_modules'), 'junction');

const read = (...parts: string[]): string => readFileSync(path.join(project, ...parts), 'utf8');
const profiles = JSON.parse(read('eas.json')).build;
const libraryManifests = globSync(
  [...shipped, 'modules/*'].map((folder) => `${folder}/*/src/main/AndroidManifest*.xml`),
).map((file) => read(file));

const problems = Object.entries(PERMISSIONS).flatMap(([profile, permissions]) => {
  const { env, android } = profiles[profile];
  runExpo(project, ['prebuild', '--no-install', '--clean', '--platform=android'], {
    ...env,
    ...android?.env,
  });
  const main = 'android/app/src/main';
  const manifest = read(main, 'AndroidManifest.xml');
  const resource = (name: string): string => read(main, 'res', `${name.slice(1)}.xml`);
  return manifestProblems({ manifest, libraryManifests, resource }, permissions).map(
    (problem) => `${profile}: ${problem}`,
  );
});
// Expo generates no iOS project on Windows.
if (process.platform !== 'win32') {
  runExpo(project, ['prebuild', '--no-install', '--platform=ios']);
  const app = 'ios/GameSessionDiary';
  const strings = (language: string): string =>
    read(app, `Supporting/${language}.lproj/InfoPlist.strings`);
  problems.push(...purposeProblems(read(app, 'Info.plist'), strings));
}

if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
}
