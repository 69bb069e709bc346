import {
  DIGITS,
  type PairCounts,
} from "@/keyboard/config/tapModels/pairCounts";

const WORD_SYMBOL_PATTERN = /[\p{L}\p{M}\p{Nd}]/u;

const getAlias = (symbol: string, locale: string): string => {
  if (symbol === " ") return "\n";
  const capital = symbol.toLocaleUpperCase(locale);
  // Greek drops accents here, but keeps them on a word's initial capital.
  return (
    [capital, symbol.toUpperCase()].find(
      (alias) =>
        alias.length === 1 && alias.toLocaleLowerCase(locale) === symbol,
    ) ?? symbol
  );
};

/** Counts pairs in lower case. Any whitespace character counts as a space. */
export const countPairs = (
  text: string,
  locale: string,
): Omit<PairCounts, "source"> => {
  const characters = [
    ...` ${text} `.toLocaleLowerCase(locale).replace(/\s/g, " "),
  ].filter((character) => character.length === 1);
  const distinct = [...new Set([...DIGITS, ...characters])].sort();
  const wordSymbols = distinct.filter((symbol) =>
    WORD_SYMBOL_PATTERN.test(symbol),
  );
  const symbols = [...new Set([...wordSymbols, ...distinct])];

  const counts = symbols.map(() => symbols.map(() => 0));
  const indexes = characters.map((character) => symbols.indexOf(character));
  for (let index = 1; index < indexes.length; index += 1) {
    counts[indexes[index - 1]][indexes[index]] += 1;
  }
  return {
    symbols: symbols.join(""),
    aliases: symbols.map((symbol) => getAlias(symbol, locale)).join(""),
    wordSymbolCount: wordSymbols.length,
    counts: counts.map((row) => row.join(" ")),
  };
};
