import type { Identity } from './requests';

/** Wikimedia refuses or throttles clients that do not name themselves. */
export function identify(agent: string): Identity {
  const headers = { 'User-Agent': agent };
  return { headers, imageHeaders: headers, params: {} };
}
