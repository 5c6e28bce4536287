import { z } from 'zod';

// Almost any field can be missing or of another type, and one such must not cost the whole record.
// These never fail, since zod's `catch` would first build an error for every field that is missing.
const anything = z.unknown().optional();

export const text = anything.transform((value) =>
  typeof value === 'string' || typeof value === 'number' ? String(value).trim() : '',
);

export const amount = anything.transform((value) =>
  typeof value !== 'object' && Number.isFinite(Number(value)) ? Number(value) : 0,
);

export const flag = anything.transform((value) => [true, 1, '1', 'true'].includes(value as never));
