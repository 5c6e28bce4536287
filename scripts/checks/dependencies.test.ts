import { globSync, readFileSync } from 'node:fs';
import { shipped } from './shipped';

const UNWANTED =
  /analytics|firebase|crashlytics|ml-?kit|play-services|com\.google\.android\.gms|admob|sentry|bugsnag|amplitude|mixpanel|posthog|appsflyer|appcenter|@segment\/|datadog|fbsdk|expo-(insights|observe|updates)/i;

/** A line of Gradle or CocoaPods that links a library into the app. */
const LINKED = /^\s*((release)?(implementation|api|runtimeOnly)|\w+[._]dependency)\b.*$/gim;

test('no package brings analytics, Firebase or ML Kit', () => {
  expect(shipped).toContain('node_modules/expo-sqlite');
  expect(shipped.filter((path) => UNWANTED.test(path))).toEqual([]);
});

test('nor does any native library that a package links', () => {
  const builds = [...shipped, 'modules/*'].flatMap((folder) =>
    globSync(
      ['android/build.gradle{,.kts}', '{,ios/}*.podspec'].map((file) => `${folder}/${file}`),
    ),
  );
  const linked = builds.flatMap((file) =>
    (readFileSync(file, 'utf8').match(LINKED) ?? []).map((line) => `${file}: ${line.trim()}`),
  );
  // These show that both kinds of file were really read.
  expect(linked.join('\n')).toMatch(/androidx\.work/);
  expect(linked.join('\n')).toMatch(/ExpoModulesCore/);
  expect(linked.filter((line) => UNWANTED.test(line))).toEqual([]);
});
