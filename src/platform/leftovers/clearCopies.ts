import { Directory, Paths } from 'expo-file-system';
import { filesIn } from '../files/phoneFile';

export async function clearCopies(madeBefore: number): Promise<void> {
  const folders = [
    new Directory(Paths.document, 'journal', 'out'),
    ...['picked', 'ImagePicker', 'ImageManipulator'].map((it) => new Directory(Paths.cache, it)),
  ];
  for (const file of folders.flatMap(filesIn)) {
    if ((file.lastModified ?? 0) < madeBefore) file.delete();
  }
}
