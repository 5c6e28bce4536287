import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const root = join(__dirname, '../..');
const read = (path) => readFileSync(join(root, path), 'utf8');

const UNWANTED =
  /analytics|firebase|crashlytics|ml-?kit|play-services|com\.google\.android\.gms|admob|sentry|bugsnag|amplitude|mixpanel|posthog|appsflyer|appcenter|@segment\/|datadog|fbsdk|expo-(insights|observe|updates)/i;

/** A line of Gradle or CocoaPods that links a library into the app. */
const LINKED = /^\s*(implementation|api|runtimeOnly|\w+\.dependency)\b.*$/gm;

const shipped = Object.entries(JSON.parse(read('package-lock.json')).packages)
  .filter(([path, { dev }]) => path !== '' && !dev)
  .map(([path]) => path);

test('no package brings analytics, Firebase or ML Kit', () => {
  expect(shipped).toContain('node_modules/expo-sqlite');
  expect(shipped.filter((path) => UNWANTED.test(path))).toEqual([]);
});

test('nor does any native library that a package links', () => {
  const builds = [...shipped, 'modules/*'].flatMap((folder) =>
    globSync(
      ['android/build.gradle{,.kts}', '{,ios/}*.podspec'].map((file) => `${folder}/${file}`),
      { cwd: root },
    ),
  );
  const linked = builds.flatMap((file) =>
    (read(file).match(LINKED) ?? []).map((line) => `${file}: ${line.trim()}`),
  );
  // These show that both kinds of file were really read.
  expect(linked.join('\n')).toMatch(/androidx\.work/);
  expect(linked.join('\n')).toMatch(/ExpoModulesCore/);
  expect(linked.filter((line) => UNWANTED.test(line))).toEqual([]);
});
