/** A browser reads a picked file where it lies, so only exports leave a copy. */
export async function clearCopies(madeBefore: number): Promise<void> {
  let folder = await navigator.storage.getDirectory();
  for (const name of ['journal', 'out'])
    folder = await folder.getDirectoryHandle(name, { create: true });
  for await (const entry of folder.values()) {
    if (entry.kind === 'file' && (await entry.getFile()).lastModified < madeBefore)
      await folder.removeEntry(entry.name);
  }
}
