const POOL_FILES = 6;

/**
 * In a browser expo-sqlite makes its pool of files once, and never finishes one that a closed tab
 * cut short. With a single file nothing could ever be written. It takes an empty file for a spare.
 */
export async function completePool(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
  const names = [];
  for await (const name of pool.keys()) names.push(name);
  if (names.length === 0) return;
  for (let count = names.length; count < POOL_FILES; count++)
    await pool.getFileHandle(`spare${count}`, { create: true });
}
