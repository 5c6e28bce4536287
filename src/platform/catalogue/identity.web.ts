import type { Identity } from './requests';

/** A page cannot set User-Agent, and only the APIs accept its substitute from another origin. */
export function identify(agent: string): Identity {
  return { headers: { 'Api-User-Agent': agent }, imageHeaders: {}, params: { origin: '*' } };
}
