/** The swipe characters of the letter rows, which belong to a key's position. */
const ROW_SYMBOLS = ['`~€£°+=|\\"', "…—[]{};:'", "<>_-/,?"];

/** A language's first two symbols take the positions of these. */
const REPLACEABLE_SYMBOLS = "£°";

/** For the keys beyond `ROW_SYMBOLS` that the language leaves free. */
const SPARE_SYMBOLS = "–•§×÷±≈";

/**
 * Returns what a swipe down types, by key id. After the first two, the symbols
 * of `punctuation` go to the keys beyond `ROW_SYMBOLS`, from the bottom row up.
 */
export const assignSwipeSymbols = (
  rows: string[],
  punctuation: string,
): Map<string, string> => {
  const replacements = punctuation.slice(0, REPLACEABLE_SYMBOLS.length);
  const unassigned = [
    ...punctuation.slice(replacements.length),
    ...REPLACEABLE_SYMBOLS.slice(0, replacements.length),
    ...SPARE_SYMBOLS,
  ];
  const symbols = new Map<string, string>();
  for (const [rowIndex, row] of [...rows.entries()].reverse()) {
    for (const [index, keyId] of [...row].entries()) {
      const symbol = ROW_SYMBOLS[rowIndex].at(index);
      symbols.set(
        keyId,
        symbol === undefined
          ? (unassigned.shift() ?? "")
          : (replacements[REPLACEABLE_SYMBOLS.indexOf(symbol)] ?? symbol),
      );
    }
  }
  return symbols;
};
