import { createContext, use } from 'react';

export interface SampleSwitch {
  /** The journal on screen is the made-up one. */
  shown: boolean;
  show: (shown: boolean) => void;
}

export const SampleContext = createContext<SampleSwitch>({ shown: false, show: () => undefined });

export function useSample(): SampleSwitch {
  return use(SampleContext);
}
