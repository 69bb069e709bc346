import {
  MATCH_COSTS,
  SEARCH_PARAMETERS,
} from "@/keyboard/config/parameters/search";

import type { GridItem } from "../layout/types";
import type { TextMatch } from "./textIndex";

/** Almost any text contains a short query, or has a query inside some word. */
const isStrongMatch = ({ cost }: TextMatch, query: string): boolean =>
  query.length > SEARCH_PARAMETERS.shortQueryUnits
    ? cost < MATCH_COSTS.infix
    : cost === MATCH_COSTS.wholeName;

const countTextSlots = (columnCount: number): number =>
  Math.max(1, Math.floor(columnCount / SEARCH_PARAMETERS.textColumnSpan));

/**
 * Fills pages of `columnCount` cells, each with emoji and then text. Strong text
 * matches get half of the first page, and text gets most of each later page.
 * Either kind takes the cells that the other leaves empty.
 */
export const mergeResults = (
  emojiItems: GridItem[],
  textMatches: TextMatch[],
  query: string,
  columnCount: number,
): GridItem[] => {
  const emojiQueue = [...emojiItems];
  const textQueue = textMatches.map(({ item }) => item);
  const results: GridItem[] = [];
  let textCount = textMatches
    .slice(0, countTextSlots(columnCount / 2))
    .filter((match) => isStrongMatch(match, query)).length;
  while (emojiQueue.length > 0) {
    const textItems = textQueue.splice(0, textCount);
    const freeCount =
      columnCount - textItems.length * SEARCH_PARAMETERS.textColumnSpan;
    results.push(...emojiQueue.splice(0, Math.max(0, freeCount)), ...textItems);
    textCount = countTextSlots(columnCount - 1);
  }
  return [...results, ...textQueue];
};
