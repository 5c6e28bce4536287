import { XMLParser } from 'fast-xml-parser';

/** A library that brings any other permission fails the check until it is listed here or blocked. */
const EXPECTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'PACKAGE_USAGE_STATS',
  'POST_NOTIFICATIONS',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
  // Up to Android 12 the camera and the photo library ask for it.
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

interface Manifest {
  'uses-permission'?: { 'android:name': string; 'tools:node'?: string }[];
  application?: { 'android:allowBackup'?: string; 'android:dataExtractionRules'?: string };
}

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (tag) => tag === 'uses-permission',
});

const parse = (xml: string): Manifest => parser.parse(xml).manifest;

/** What is wrong with the app's Android manifest once its libraries' permissions are merged in. */
export function manifestProblems(appXml: string, libraryXmls: string[]): string[] {
  const app = parse(appXml);
  const blocked = (app['uses-permission'] ?? [])
    .filter((permission) => permission['tools:node'] === 'remove')
    .map((permission) => permission['android:name']);
  const unexpected = [app, ...libraryXmls.map(parse)]
    .flatMap((manifest) => manifest['uses-permission'] ?? [])
    .map((permission) => permission['android:name'])
    .filter((name) => !blocked.includes(name) && !EXPECTED_PERMISSIONS.includes(name));

  const problems = [...new Set(unexpected)].map((name) => `Unexpected permission ${name}.`);
  if (app.application?.['android:allowBackup'] !== 'false') {
    problems.push('Android would copy the journal to the cloud: allowBackup is not false.');
  }
  if (!app.application?.['android:dataExtractionRules']) {
    problems.push(
      'Android would copy the journal to a new phone: there are no dataExtractionRules.',
    );
  }
  if (!appXml.includes('android:scheme="gamesessiondiary"')) {
    problems.push('gamesessiondiary:// links would not open the app.');
  }
  return problems;
}
