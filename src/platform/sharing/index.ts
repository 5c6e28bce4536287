import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface Outbound {
  uri: string;
  /** Plain ASCII, never the user's own text. */
  name: string;
  mimeType: string;
}

/** The share sheet on a phone, and a download in a browser that has none. */
export function shareFile({ uri, name, mimeType }: Outbound): Promise<void> {
  return shareAsync(uri, { mimeType, dialogTitle: name });
}

/** Copies the file to a folder of the user's choice. False when none is chosen. Null where there are no folders. */
export const saveToFolder: ((file: Outbound) => Promise<boolean>) | null = async ({ uri }) => {
  const folder = await Directory.pickDirectoryAsync().catch(() => null);
  await (folder && new File(uri).copy(folder));
  return folder !== null;
};
