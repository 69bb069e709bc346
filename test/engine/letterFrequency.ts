import { PAIR_COUNTS } from "@/keyboard/config/tapModels/counts";

const sumCounts = (counts: string) =>
  counts.split(" ").reduce((sum, count) => sum + Number(count), 0);

/** Returns the share of `letter` in the text that the language's model counted. */
export const getLetterFrequency = (tag: string, letter: string) => {
  const { symbols, counts } = PAIR_COUNTS[tag];
  return (
    sumCounts(counts[symbols.indexOf(letter)] ?? "0") /
    sumCounts(counts.join(" "))
  );
};
