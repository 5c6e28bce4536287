#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { serve } from '../scripts/web/serve.mjs';

const app = fileURLToPath(new URL('../dist', import.meta.url));

if (!existsSync(app)) {
  console.error(
    'The app is not built. Install it with scripts allowed, or run "npm run build:web" in its checkout.',
  );
  process.exit(1);
}
await serve(app);
