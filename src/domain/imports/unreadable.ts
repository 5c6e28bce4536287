export const MOST_MEGABYTES = 32;
export const MOST_BYTES = MOST_MEGABYTES * 2 ** 20;
export const MOST_RECORDS = 100_000;

export type UnreadableCause =
  | 'tooBig'
  | 'tooMany'
  | 'empty'
  | 'archive'
  | 'notText'
  | 'unknown'
  | 'brokenJson'
  | 'brokenXml'
  | 'brokenQuotes';

/** Thrown by a reader for a file that cannot be imported at all. */
export class Unreadable extends Error {
  constructor(
    readonly why: UnreadableCause,
    /** The line or row at fault, where one is known. */
    readonly row = 0,
  ) {
    super(why);
  }
}
