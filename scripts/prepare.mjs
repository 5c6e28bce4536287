// npm runs this before it packs the project or installs it from git, and both need the built app.
// It also runs after an install inside a checkout, which should not wait for a build.
import { existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import path from 'node:path';
import { env, platform } from 'node:process';

const checkout = realpathSync('.');

/**
 * During `npm install -g GIT_URL`, npm links the package's place to its temporary clone, unpacks
 * through that link and then deletes the clone. Put back the empty folder that it meant to fill.
 */
function unlinkTemporaryClone() {
  const lib = platform === 'win32' ? '' : 'lib';
  const place = path.join(env.npm_config_global_prefix, lib, 'node_modules', env.npm_package_name);
  const isTemporary = path.basename(checkout).startsWith('git-clone');
  if (isTemporary && existsSync(place) && realpathSync(place) === checkout) {
    unlinkSync(place);
    mkdirSync(place);
  }
}

const isInstallInCheckout =
  ['ci', 'install'].includes(env.npm_command) && realpathSync(env.INIT_CWD).startsWith(checkout);

if (!isInstallInCheckout) {
  unlinkTemporaryClone();
  process.argv.push('scripts/buildWeb.ts');
  await import('./setup.mjs');
}
