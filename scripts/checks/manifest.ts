import { XMLParser } from 'fast-xml-parser';

/** A library that brings any other permission fails the check until it is listed here or blocked. */
const STORE = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'PACKAGE_USAGE_STATS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE',
];
const PHOTO_SCAN = [
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VISUAL_USER_SELECTED',
];

/** By the build profiles of eas.json. */
export const PERMISSIONS = { apk: [...STORE, ...PHOTO_SCAN], store: STORE };

const PERMISSION_TAGS = ['uses-permission', 'uses-permission-sdk-23'] as const;

interface Permission {
  'android:name': string;
  'tools:node'?: string;
}

interface Manifest extends Partial<Record<(typeof PERMISSION_TAGS)[number], Permission[]>> {
  application?: { 'android:allowBackup'?: string; 'android:dataExtractionRules'?: string };
}

type Rules = Record<string, { exclude?: { domain: string; path: string }[] }>;

export interface AndroidProject {
  manifest: string;
  libraryManifests: string[];
  /** The text of a resource such as `@xml/name`. */
  resource: (name: string) => string;
}

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (tag) => [...PERMISSION_TAGS, 'exclude'].includes(tag),
});

const parse = (xml: string): Manifest => parser.parse(xml).manifest;

const permissionsIn = (xml: string): Permission[] =>
  PERMISSION_TAGS.flatMap((tag) => parse(xml)[tag] ?? []);

const nameOf = (permission: Permission): string =>
  permission['android:name'].replace('android.permission.', '');

function permissionProblems(project: AndroidProject, expected: string[]): string[] {
  const blocked = permissionsIn(project.manifest)
    .filter((permission) => permission['tools:node'] === 'remove')
    .map(nameOf);
  const asked = [project.manifest, ...project.libraryManifests].flatMap(permissionsIn).map(nameOf);
  const merged = [...new Set(asked)].filter((name) => !blocked.includes(name));
  return [
    ...merged.filter((it) => !expected.includes(it)).map((it) => `Unexpected permission ${it}.`),
    ...expected.filter((it) => !merged.includes(it)).map((it) => `Missing permission ${it}.`),
  ];
}

function backupProblems({ manifest, resource }: AndroidProject): string[] {
  const { application } = parse(manifest);
  const named = application?.['android:dataExtractionRules'];
  if (application?.['android:allowBackup'] !== 'false')
    return ['Android would copy the journal to the cloud: allowBackup is not false.'];
  if (!named)
    return ['Android would copy the journal to a new phone: there are no dataExtractionRules.'];
  const rules: Rules = parser.parse(resource(named))['data-extraction-rules'];
  // The database and the pictures are both in the domain "file".
  return ['cloud-backup', 'device-transfer']
    .filter((way) => !rules[way]?.exclude?.some((it) => it.domain === 'file' && it.path === '.'))
    .map((way) => `The rules for ${way} do not exclude the journal.`);
}

/** What is wrong with the app's Android manifest once its libraries' permissions are merged in. */
export function manifestProblems(project: AndroidProject, permissions: string[]): string[] {
  const opensLinks = project.manifest.includes('android:scheme="gamesessiondiary"');
  return [
    ...permissionProblems(project, permissions),
    ...backupProblems(project),
    ...(opensLinks ? [] : ['gamesessiondiary:// links would not open the app.']),
  ];
}
