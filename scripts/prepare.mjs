// npm runs this before it packs the project or installs it from git, and both need the built app.
// It also runs after a plain install in a checkout, which should not wait for a build.
import { realpathSync } from 'node:fs';

const { npm_command: command, INIT_CWD: startedIn = '.' } = process.env;
const isPacking = command === 'pack' || command === 'publish';
const isInCheckout = realpathSync(startedIn).startsWith(realpathSync('.'));

if (isPacking || !isInCheckout) {
  process.argv.push('scripts/buildWeb.ts');
  await import('./setup.mjs');
}
