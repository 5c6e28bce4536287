import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen lit for as long as it is rendered. */
export function Awake(): null {
  // A browser may refuse the lock, and there is then none to release.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
