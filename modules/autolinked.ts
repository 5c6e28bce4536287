import { execFileSync } from 'node:child_process';

/** What Expo's autolinking finds of one of these modules, for their tests. */
export function autolinked(platform: 'android' | 'apple', name: string): unknown {
  const command = [require.resolve('expo/bin/autolinking'), 'resolve', '-p', platform, '--json'];
  const { modules } = JSON.parse(execFileSync(process.execPath, command, { encoding: 'utf8' }));
  return modules.find((module: { packageName: string }) => module.packageName === name);
}
