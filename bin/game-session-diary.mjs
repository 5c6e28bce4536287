#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { serve } from '../scripts/web/serve.mjs';

await serve(fileURLToPath(new URL('../dist', import.meta.url)));
