import { File, Paths } from 'expo-file-system';
import { DAY, HOUR } from '@/domain/time/clock';
import { clearLeftoversSoon } from '.';
import { phoneDocument } from '../documents/phoneDocument';
import { outgoing } from '../sharing/outgoing';

function created(...path) {
  const file = new File(...path);
  file.create({ intermediates: true });
  return file;
}

const namesIn = (folder) =>
  folder.list().flatMap((entry) => (entry instanceof File ? entry.name : namesIn(entry)));

/** The stand-in file system dates its files at the start of 1970. */
function leftAfterLaunch(now) {
  jest.useFakeTimers({ now });
  clearLeftoversSoon();
  jest.runOnlyPendingTimers();
  return [Paths.document, Paths.cache].flatMap(namesIn);
}

test("what was picked or shared is gone the next day, and the journal's own files stay", async () => {
  const { store, path } = await outgoing('backup.zip');
  await store.write(path, Uint8Array.of(1));
  await store.write('pictures/kept.jpg', Uint8Array.of(1));
  await phoneDocument(created('file:///elsewhere/chosen.zip').uri, 0);
  created(Paths.cache, 'ImagePicker', 'original.jpg');

  expect(leftAfterLaunch(HOUR)).toHaveLength(4);
  expect(leftAfterLaunch(DAY)).toEqual(['kept.jpg']);
});
