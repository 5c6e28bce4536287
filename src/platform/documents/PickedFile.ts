import type { ByteSource } from '../files/FileStore';

/** Its size is known before anything is read. */
export type PickedFile = ByteSource & { name: string };
