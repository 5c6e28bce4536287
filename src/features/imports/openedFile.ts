import { readFile, type FileChoices, type ReadFile } from '@/domain/imports/readFile';
import { Unreadable } from '@/domain/imports/unreadable';

/** Keeps its bytes, so that it can be read again when the user corrects a guess. */
export type OpenedFile = ReadFile & { bytes: Uint8Array; choices: FileChoices };

export function openFile(
  name: string,
  bytes: Uint8Array,
  choices: FileChoices,
): OpenedFile | Unreadable {
  const file = readFile(name, bytes, choices);
  return file instanceof Unreadable ? file : { ...file, bytes, choices };
}

/** A choice with which the file could not be read at all is not taken. */
export function withChoices(file: OpenedFile, choices: FileChoices): OpenedFile {
  const roles = { ...file.choices.roles, ...choices.roles };
  const again = openFile(file.name, file.bytes, { ...file.choices, ...choices, roles });
  return again instanceof Unreadable ? file : again;
}
