import { spawnSync } from 'node:child_process';
import { availableParallelism } from 'node:os';

/** Runs the Expo CLI in a project. If it fails, prints its output and ends the process. */
export function runExpo(project: string, args: string[], env: Record<string, string> = {}): void {
  const cli = require.resolve('expo/bin/cli');
  const { status, stdout, stderr } = spawnSync(process.execPath, [cli, ...args], {
    cwd: project,
    // Building needs no network, and Expo's version check would otherwise wait for one.
    env: { ...process.env, ...env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
  if (status === 0) return;
  console.error(`${stdout}${stderr}\n"expo ${args.join(' ')}" failed.`);
  process.exit(1);
}

export function exportArgs(platforms: string[], folder: string): string[] {
  return [
    'export',
    ...platforms.map((platform) => `--platform=${platform}`),
    `--output-dir=${folder}`,
    `--max-workers=${availableParallelism()}`,
  ];
}
