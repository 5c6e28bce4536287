// Usage: node scripts/setup.mjs FILE [ARG...]
// Provides a supported Node and the locked packages, then runs a TypeScript script with them.
// It must itself run on an old Node with nothing installed.
import { spawn, spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));
const readJson = (file) => JSON.parse(readFileSync(path.join(root, file), 'utf8'));
const env = { ...process.env, EXPO_NO_TELEMETRY: '1' };

function stop(message) {
  console.error(message);
  process.exit(1);
}

/** Set-up reports on stderr, so that a script's own output can be piped. */
function succeeds(command, args) {
  const shell = process.platform === 'win32';
  return spawnSync(command, args, { cwd: root, env, shell, stdio: ['ignore', 2, 2] }).status === 0;
}

function supportedNode() {
  const oldest = readJson('package.json').engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(oldest, 'en', { numeric: true }) >= 0) {
    return process.execPath;
  }
  const prefix = path.join(root, '.tools', 'node');
  const node = path.join(prefix, process.platform === 'win32' ? 'node.exe' : 'bin/node');
  const create = ['create', '-qy', '-p', prefix, '--override-channels', '-c', 'conda-forge'];
  if (!existsSync(node) && !succeeds('micromamba', [...create, 'nodejs=24'])) {
    stop(
      `Game Session Diary needs Node ${oldest} or newer, and this is ${process.versions.node}.\n` +
        'Install Node 24 from https://nodejs.org and run the command again.',
    );
  }
  process.env.PATH = env.PATH = `${path.dirname(node)}${path.delimiter}${process.env.PATH}`;
  return node;
}

function packagesMatchLock() {
  const record = 'node_modules/.package-lock.json';
  if (!existsSync(path.join(root, record))) return false;
  const installed = readJson(record).packages;
  return Object.entries(readJson('package-lock.json').packages).every(
    ([name, { version, optional }]) => !name || optional || installed[name]?.version === version,
  );
}

const node = supportedNode();

if (!packagesMatchLock()) {
  console.error('Installing packages…');
  // An outer `npm install -g` or NODE_ENV=production must not decide what is installed here.
  const flags = ['--global=false', '--include=dev', '--ignore-scripts', '--no-audit', '--no-fund'];
  if (!succeeds('npm', ['ci', ...flags])) stop('The packages could not be installed.');
}

const loaders = ['--import', 'tsx', '--require', './scripts/loaders/node.js'];
const script = spawn(node, [...loaders, ...process.argv.slice(2)], {
  cwd: root,
  env,
  stdio: 'inherit',
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => script.kill(signal));
script.on('exit', (code) => process.exit(code ?? 1));

// npm signals only the shell that it started, which may die without passing the signal on.
const shell = process.ppid;
if (env.npm_command) setInterval(() => process.ppid !== shell && script.kill(), 500);
