import type { Integer } from "@/schema/primitives";

export const SEARCH_PARAMETERS = {
  maxQueryUnits: 32,
  /** A query up to this long leaves the first page to the emoji. */
  shortQueryUnits: 2,
  /** Bounds the emoji that one keystroke checks against the system's font. */
  maxEmojiCount: 50,
  /** The width of a macro or a clip in the result row, in emoji cells. */
  textColumnSpan: 4,
  /** Added to each rank, so that the top ranks don't outweigh a better match. */
  rankOffset: 10,
  /** Macros are indexed whole until they add up to this, and so are clips. */
  maxWholeTextUnits: 50_000,
} satisfies Record<string, Integer>;

/** The cost of one query word, by where it occurs. The lowest sum ranks first. */
export const MATCH_COSTS = {
  /** Replaces the sum if the query is the whole name. */
  wholeName: 0,
  nameWord: 2,
  namePrefix: 4,
  keyword: 5,
  keywordPrefix: 12,
  /** Inside a word. It exceeds any query's sum of the costs above. */
  infix: 1_000,
  /** Exceeds any query's sum of the costs above. */
  absent: 1_000_000,
} satisfies Record<string, Integer>;

export const SEARCH_NOTICES = {
  queryLimit: `A search can have at most ${SEARCH_PARAMETERS.maxQueryUnits} characters.`,
};
