import { purposeProblems, PURPOSES } from './purposes';

const plist = (keys) => keys.map((key) => `<key>${key}</key>`).join();
const strings = (russian) => (language) =>
  PURPOSES.map((key, at) => `"${key}" = "${language === 'ru' ? russian[at] : 'To'}";`).join();
const translated = strings(['Чтобы', 'Чтобы', 'Чтобы']);

test.each([
  ['NSMicrophone', [...PURPOSES, 'NSMicrophoneUsageDescription'], translated],
  ['lacks NSCamera', PURPOSES.slice(1), translated],
  ['no text in "ru"', PURPOSES, strings(['Чтобы', 'To', 'Чтобы'])],
])('an iOS project is refused with "%s"', (cause, keys, texts) => {
  expect(purposeProblems(plist(keys), texts)).toEqual([expect.stringContaining(cause)]);
});
