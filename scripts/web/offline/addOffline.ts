import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';

const WORKER = 'service-worker.js';

function bundle(source: string, define: Record<string, string> = {}): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, source)],
    bundle: true,
    minify: true,
    write: false,
    define,
  });
  return outputFiles.map((file) => file.text).join('');
}

/** Writes a service worker that stores every file of the app, and fetches only changed ones later. */
export function writeServiceWorker(folder: string): void {
  const files = readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && entry.name !== WORKER && !entry.name.startsWith('.'))
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort()
    .map((file) => ({
      url: `/${path.relative(folder, file).replaceAll(path.sep, '/')}`,
      revision: createHash('sha1').update(readFileSync(file)).digest('hex'),
    }));
  const worker = bundle('worker.js', { APP_FILES: JSON.stringify(files) });
  writeFileSync(path.join(folder, WORKER), worker);
}

/** Makes an exported app work offline. The development server goes without, so it is never stale. */
export function addOffline(folder: string): void {
  const page = path.join(folder, 'index.html');
  const script = `<script>${bundle('page.js')}</script>`;
  writeFileSync(
    page,
    readFileSync(page, 'utf8').replace('</head>', (end) => script + end),
  );
  writeServiceWorker(folder);
}
