import { TAP_RESOLUTION } from "@/keyboard/config/parameters/tapModel";
import type { PairRow, TapModel } from "@/schema/tapModel";

/** `unit` is one UTF-16 unit. Returns -1 if the model lacks it. */
const findSymbolIndex = (model: TapModel, unit: string): number => {
  const index = model.symbols.indexOf(unit);
  return index >= 0 ? index : model.aliases.indexOf(unit);
};

/** The start of the text counts as a space. */
const findSymbolIndexBefore = (
  model: TapModel,
  text: string,
  offset: number,
): number => findSymbolIndex(model, offset === 0 ? " " : text[offset - 1]);

/** The word's first pair is that of its first symbol and the one before it. */
const hasRarePairInLastWord = (model: TapModel, text: string): boolean => {
  const minOffset = Math.max(0, text.length - TAP_RESOLUTION.maxWordUnits);
  for (let offset = text.length - 1; offset >= minOffset; offset -= 1) {
    const current = findSymbolIndex(model, text[offset]);
    const previous = findSymbolIndexBefore(model, text, offset);
    if (current < 0 || current >= model.wordSymbolCount || previous < 0) break;
    if (model.rows[previous].rareSymbols.includes(model.symbols[current])) {
      return true;
    }
  }
  return false;
};

/** Returns what can follow `text`, or null if the model does not describe it. */
export const findPairRow = (model: TapModel, text: string): PairRow | null => {
  const index = findSymbolIndexBefore(model, text, text.length);
  if (index < 0 || hasRarePairInLastWord(model, text)) return null;
  return model.rows[index];
};

/**
 * Returns the cost of the likeliest of a key's `outputs`, since a touch-down
 * can also be the start of a swipe or a hold.
 */
export const getPairCost = (
  model: TapModel,
  row: PairRow,
  outputs: string[],
): number => {
  const { zeroCostUnit, costStep, maxPairCost } = TAP_RESOLUTION;
  let minCost = Infinity;
  for (const output of outputs) {
    const index = output.length === 1 ? findSymbolIndex(model, output) : -1;
    if (index < 0) continue;
    const cost = (row.costs.charCodeAt(index) - zeroCostUnit) * costStep;
    minCost = Math.min(minCost, cost);
  }
  return minCost === Infinity ? maxPairCost : minCost;
};
