// npm runs this before it packs, links or installs the project, and all of those need the built app.
// It also runs after a plain install in a checkout, which should not wait for a build.
import { realpathSync } from 'node:fs';
import { env } from 'node:process';

const isPlainInstall =
  ['ci', 'install'].includes(env.npm_command) &&
  env.npm_config_global !== 'true' &&
  realpathSync(env.INIT_CWD).startsWith(realpathSync('.'));

if (!isPlainInstall) {
  process.argv.push('scripts/buildWeb.ts');
  await import('./setup.mjs');
}
