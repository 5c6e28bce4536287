import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readFile } from '@/domain/imports/readFile';
import { previewImport } from '@/journal/imports/planImport';
import { runImport } from '@/journal/imports/runImport';

/** Made-up files with the quirks of real exports. */
export const sample = (name) => readFileSync(join(__dirname, 'importSamples', name), 'utf8');

export function opened(content, choices = {}, name = 'file') {
  const file = readFile(
    name,
    typeof content === 'string' ? Buffer.from(content) : content,
    choices,
  );
  if (file instanceof Error) throw file;
  return file;
}

export const bringIn = (journal, content, choices = {}) =>
  runImport(journal, [opened(content)], choices);
export const preview = (journal, content, choices = {}) =>
  previewImport(journal, [opened(content).reading], choices);
