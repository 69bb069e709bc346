import letterPairs from "../letterPairs.json";

/** Without a floor, rare pairs would lose taps as they do under autocorrect. */
const MIN_PAIR_PROBABILITY = 0.01;

/** A prefix of `letterPairs.symbols`. Other characters get the floor. */
const PAIR_SYMBOLS = [..."abcdefghijklmnopqrstuvwxyz "];

// Costs are negative logarithms, taken here because `exp` and `log` differ in
// the last bit between runtimes. Rounding lets every JSON parser agree.
const getCost = (probability: number): number =>
  Number((-Math.log(Math.max(probability, MIN_PAIR_PROBABILITY))).toFixed(6));

const getRowCosts = (counts: number[]): number[] => {
  const total = counts.reduce((sum, count) => sum + count, 0);
  return PAIR_SYMBOLS.map((_, index) => getCost(counts[index] / total));
};

/** Distances are in letter-key widths. */
export const TAP_MODEL = {
  sigma: 0.3,
  candidateRadius: 1.2,
  /** The sure zone's inset, as a fraction of the cell's shorter side. */
  sureZoneInset: 0.24,
  /** The space target is a line that stops this far from each end of the key. */
  spaceInset: 0.5,
  /** The mean offset of all keys counts as this many samples of each key. */
  meanOffsetWeight: 3,
  maxOffset: 0.3,
  /** Wider keyboards are scored in the proportions of `referenceWidth`. */
  maxPortraitWidth: 480,
  referenceWidth: 390,
  pairSymbols: PAIR_SYMBOLS,
  /** Indexed by previous symbol, then by candidate symbol. */
  pairCosts: letterPairs.counts.slice(0, PAIR_SYMBOLS.length).map(getRowCosts),
  maxPairCost: getCost(0),
};
