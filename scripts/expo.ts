import { availableParallelism } from 'node:os';

/** Node's arguments for an Expo CLI command. */
export function expoCommand(...args: string[]): string[] {
  return [require.resolve('expo/bin/cli'), ...args];
}

export function exportCommand(platforms: string[], folder: string): string[] {
  return expoCommand(
    'export',
    ...platforms.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', folder, '--max-workers', String(availableParallelism())],
  );
}

/** Building needs no network, and Expo's version check would otherwise wait for one. */
export const offlineEnv = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
