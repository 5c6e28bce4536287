/** Reads what the image library saved, and frees it. */
export async function takeTemporaryFile(uri: string): Promise<Uint8Array> {
  const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  URL.revokeObjectURL(uri);
  return bytes;
}
