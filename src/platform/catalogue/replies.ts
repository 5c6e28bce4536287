import { z } from 'zod';

const itemId = z.string().regex(/^Q\d+$/);
const webAddress = z.string().regex(/^https?:\/\//);

/** The API sends an empty map as `[]`. */
function mapOf<T>(value: z.ZodType<T>): z.ZodType<Record<string, T>> {
  return z.preprocess((map) => (Array.isArray(map) ? {} : map), z.record(z.string(), value));
}

const terms = mapOf(z.object({ value: z.string() })).optional();

const claimList = z
  .array(
    z.object({
      rank: z.string().optional(),
      // "No value" and "unknown value" claims have no datavalue.
      mainsnak: z.object({ datavalue: z.object({ value: z.unknown() }).optional() }),
      qualifiers: z.unknown().optional(),
    }),
  )
  .optional();

type Claims = z.infer<typeof claimList>;

const entity = z.object({
  id: itemId.optional(),
  labels: terms,
  descriptions: terms,
  // A famous game has hundreds of properties. Only the few that are read get checked.
  claims: mapOf(z.unknown()).optional(),
  sitelinks: mapOf(z.object({ title: z.string() })).optional(),
});

export type Entity = z.infer<typeof entity>;

export function claimsOf(item: Entity, property: string): NonNullable<Claims> {
  return claimList.safeParse(item.claims?.[property]).data ?? [];
}

export const entitiesReply = z.object({ entities: mapOf(entity) });

export const prefixReply = z.object({
  search: z.array(
    z.object({ id: itemId, label: z.string().optional(), description: z.string().optional() }),
  ),
});

export type PrefixHit = z.infer<typeof prefixReply>['search'][number];

export const wordsReply = z.object({
  query: z.object({ search: z.array(z.object({ title: itemId })) }),
});

export const summaryReply = z.object({
  wikibase_item: z.string().optional(),
  thumbnail: z.object({ source: webAddress }).optional(),
});

export const imageReply = z.object({
  query: z.object({
    pages: mapOf(z.object({ imageinfo: z.array(z.object({ thumburl: webAddress })).optional() })),
  }),
});
