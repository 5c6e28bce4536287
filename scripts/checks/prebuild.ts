import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpo } from '../expo';
import { manifestProblems } from './manifest';

const NOT_COPIED = /^(\..+|android|dist|ios|node_modules|test-results)$/;
const LIBRARY_MANIFESTS =
  '{modules/*,node_modules/*,node_modules/@*/*}/android/src/main/AndroidManifest.xml';

// Prebuild writes android/ and ios/ and edits package.json, so it gets a copy of the project.
const project = mkdtempSync(path.join(tmpdir(), 'diary-prebuild-'));
process.on('exit', () => rmSync(project, { recursive: true }));
cpSync('.', project, { recursive: true, filter: (file) => !NOT_COPIED.test(file) });
symlinkSync(path.resolve('node_modules'), path.join(project, 'node_modules'), 'junction');
runExpo(project, ['prebuild', '--no-install']);

const read = (file: string): string => readFileSync(file, 'utf8');
const problems = manifestProblems(
  read(path.join(project, 'android/app/src/main/AndroidManifest.xml')),
  globSync(LIBRARY_MANIFESTS).map(read),
);
// Expo generates no iOS project on Windows.
if (process.platform !== 'win32') {
  const plist = read(path.join(project, 'ios/GameSessionDiary/Info.plist'));
  if (plist.includes('NSMicrophoneUsageDescription')) problems.push('iOS asks for the microphone.');
}

if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
}
