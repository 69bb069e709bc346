/** Compares JSON values. Objects must list their fields in the same order. */
export const isSameJson = (first: unknown, second: unknown): boolean =>
  JSON.stringify(first) === JSON.stringify(second);
