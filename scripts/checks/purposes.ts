/** What iOS may ask for. Each needs a text that says why, or asking ends the app. */
export const PURPOSES = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const LETTERS = { en: 'a-z', ru: 'а-я' };

/** What is wrong with the permission texts of an iOS project, given its Info.plist and its translations. */
export function purposeProblems(plist: string, strings: (language: string) => string): string[] {
  const asked: string[] = plist.match(/\w+UsageDescription/g) ?? [];
  const untranslated = Object.entries(LETTERS).flatMap(([language, letters]) =>
    PURPOSES.filter(
      (key) => !new RegExp(`"${key}" = "[${letters}]`, 'i').test(strings(language)),
    ).map((key) => `${key} has no text in "${language}".`),
  );
  return [
    ...asked.filter((key) => !PURPOSES.includes(key)).map((key) => `iOS would ask for ${key}.`),
    ...PURPOSES.filter((key) => !asked.includes(key)).map((key) => `Info.plist lacks ${key}.`),
    ...untranslated,
  ];
}
