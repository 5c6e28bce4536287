import { useNetworkState } from 'expo-network';

/** True only once the system says so: until it answers, a request is worth trying. */
export function useOffline(): boolean {
  return useNetworkState().isConnected === false;
}
