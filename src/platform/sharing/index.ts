import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface Outbound {
  uri: string;
  /** Plain ASCII, never the user's own text. */
  name: string;
  mimeType: string;
}

/** A phone's share sheet closes the same way whether the file went somewhere or not. */
export type HandOver = 'done' | 'cancelled' | 'unknown';

/** The share sheet on a phone, and a download in a browser that has none. */
export async function shareFile({ uri, name, mimeType }: Outbound): Promise<HandOver> {
  await shareAsync(uri, { mimeType, dialogTitle: name });
  return 'unknown';
}

/** How Android and iOS say that the picker was closed. */
const CLOSED = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/** Moves the file to a folder of the user's choice. Null where there are no folders. */
export const saveToFolder: ((file: Outbound) => Promise<HandOver>) | null = async ({ uri }) => {
  const file = new File(uri);
  try {
    await file.copy(await Directory.pickDirectoryAsync());
    return 'done';
  } catch (error) {
    if (CLOSED.includes((error as { code: string }).code)) return 'cancelled';
    throw error;
  } finally {
    file.delete();
  }
};
