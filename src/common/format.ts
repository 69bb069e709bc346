export const formatNumber = (value: number): string =>
  value.toLocaleString("en-US");

/** Returns "1 macro" or "1,200 macros". `noun` must have a regular plural. */
export const formatCount = (count: number, noun: string): string =>
  `${formatNumber(count)} ${noun}${count === 1 ? "" : "s"}`;
