import ky, { isHTTPError, type KyResponse } from 'ky';
import { z } from 'zod';

export interface Identity {
  headers: Record<string, string>;
  imageHeaders: Record<string, string>;
  params: Record<string, string>;
}

export interface Connection {
  /** Where a site such as `www.wikidata.org` answers. */
  siteAddress: (host: string) => string;
  identity: Identity;
  now: () => number;
  deadlineMs: number;
}

type Params = Record<string, string>;

/** The requests of one look-up. They share its deadline. */
export interface Requests {
  api<T>(host: string, params: Params, reply: z.ZodType<T>): Promise<T>;
  /** Null when there is no such page. */
  page<T>(host: string, path: string, reply: z.ZodType<T>): Promise<T | null>;
  image(url: string): Promise<KyResponse>;
}

const LEAST_REST_MS = 5000;
const LONGEST_REST_MS = 10 * 60_000;
const CACHE_SECONDS = '86400';

const apiError = z.object({ error: z.object({ code: z.string() }) });

/** Gives each look-up its requests. After a rate limit none is sent until the time asked for is up. */
export function connect(connection: Connection): (cancel?: AbortSignal) => Requests {
  const { siteAddress, identity, now, deadlineMs } = connection;
  let rest = { from: 0, until: 0 };

  function startRest(retryAfter?: string | null): void {
    const askedMs = Number(retryAfter) * 1000 || Date.parse(retryAfter ?? '') - now() || 0;
    const restMs = Math.min(Math.max(askedMs, LEAST_REST_MS), LONGEST_REST_MS);
    rest = { from: now(), until: now() + restMs };
  }

  return (cancel) => {
    const deadline = AbortSignal.timeout(deadlineMs);
    const signal = cancel ? AbortSignal.any([cancel, deadline]) : deadline;

    async function get(url: string, headers: Record<string, string>): Promise<KyResponse> {
      if (now() >= rest.from && now() < rest.until)
        throw new Error('The catalogue asked for a rest');
      try {
        // Without `omit`, Wikimedia's year-long visitor cookie would tie the look-ups together.
        return await ky.get(url, {
          headers,
          signal,
          retry: 0,
          timeout: false,
          credentials: 'omit',
        });
      } catch (error) {
        if (isHTTPError(error) && [429, 503].includes(error.response.status)) {
          startRest(error.response.headers.get('Retry-After'));
        }
        throw error;
      }
    }

    return {
      async api(host, params, reply) {
        const cached = { maxage: CACHE_SECONDS, smaxage: CACHE_SECONDS };
        const query = new URLSearchParams({
          ...params,
          format: 'json',
          ...cached,
          ...identity.params,
        });
        const response = await get(`${siteAddress(host)}/w/api.php?${query}`, identity.headers);
        const body: unknown = await response.json();
        // The API reports its errors with HTTP 200.
        const code = apiError.safeParse(body).data?.error.code;
        if (code === 'ratelimited') startRest();
        if (code) throw new Error(`The catalogue answered "${code}"`);
        return reply.parse(body);
      },
      async page(host, path, reply) {
        try {
          return reply.parse(await (await get(siteAddress(host) + path, identity.headers)).json());
        } catch (error) {
          if (isHTTPError(error) && error.response.status === 404) return null;
          throw error;
        }
      },
      image: (url) => get(url, identity.imageHeaders),
    };
  };
}
