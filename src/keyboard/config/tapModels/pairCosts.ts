import type { PairRow, TapModel } from "@/schema/tapModel";

import { TAP_RESOLUTION } from "../parameters/tapModel";
import { DIGITS, type PairCounts } from "./pairCounts";

/** The overall symbol frequencies count as this many samples of each row. */
const SMOOTHING_WEIGHT = 10;

/** A word that holds a less probable pair is not a word of the language. */
const RARE_PAIR_PROBABILITY = 0.001;

/** Sentences hold almost no digits, so they get priors. Each is per digit. */
const DIGIT_PRIORS = {
  afterDigit: 0.065,
  afterLetter: 0.004,
  afterOther: 0.03,
};

const AFTER_DIGIT_PRIORS: Record<string, number> = {
  " ": 0.25,
  ".": 0.06,
  ",": 0.04,
};

export type TextKind = "prose" | "code";

const getSum = (values: number[]): number =>
  values.reduce((sum, value) => sum + value, 0);

/** Returns P(next | previous), indexed by previous symbol, then by next. */
const getProbabilities = ({ counts }: PairCounts): number[][] => {
  const rows = counts.map((row) => row.split(" ").map(Number));
  const symbolTotals = rows.map(getSum);
  const total = getSum(symbolTotals);
  return rows.map((row, previous) =>
    row.map(
      (count, next) =>
        (count + (SMOOTHING_WEIGHT * symbolTotals[next]) / total) /
        (symbolTotals[previous] + SMOOTHING_WEIGHT),
    ),
  );
};

const getLimitedCost = (probability: number): number =>
  Math.min(-Math.log(probability), TAP_RESOLUTION.maxPairCost);

/** Returns Infinity if neither symbol is a digit. */
const getDigitPriorCost = (
  { symbols, wordSymbolCount }: PairCounts,
  previous: number,
  next: number,
): number => {
  const isAfterDigit = DIGITS.includes(symbols[previous]);
  if (!DIGITS.includes(symbols[next])) {
    return isAfterDigit
      ? getLimitedCost(AFTER_DIGIT_PRIORS[symbols[next]] ?? 0)
      : Infinity;
  }
  const { afterDigit, afterLetter, afterOther } = DIGIT_PRIORS;
  if (isAfterDigit) return -Math.log(afterDigit);
  return -Math.log(previous < wordSymbolCount ? afterLetter : afterOther);
};

const encodeCost = (cost: number): string =>
  String.fromCharCode(
    TAP_RESOLUTION.zeroCostUnit + Math.round(cost / TAP_RESOLUTION.costStep),
  );

/** Logarithms are taken here because runtimes disagree in their last bit. */
export const compilePairCosts = (
  pairCounts: PairCounts,
  textKind: TextKind,
): TapModel => {
  const { symbols, aliases, wordSymbolCount } = pairCounts;
  const wordSymbols = [...symbols.slice(0, wordSymbolCount)];
  const compileRow = (probabilities: number[], previous: number): PairRow => ({
    costs: probabilities
      .map((probability, next) => {
        const priorCost = getDigitPriorCost(pairCounts, previous, next);
        // Code has counts for digits, but mostly for 0 and 1.
        return textKind === "prose" && priorCost !== Infinity
          ? priorCost
          : Math.min(priorCost, getLimitedCost(probability));
      })
      .map(encodeCost)
      .join(""),
    rareSymbols: wordSymbols
      .filter(
        (symbol, next) =>
          !DIGITS.includes(symbol) &&
          probabilities[next] < RARE_PAIR_PROBABILITY,
      )
      .join(""),
  });
  const rows = getProbabilities(pairCounts).map(compileRow);
  return { symbols, aliases, wordSymbolCount, rows };
};
