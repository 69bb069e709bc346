import { foldSearchText } from "@/common/foldSearchText";
import type { Macro } from "@/schema/records";

interface SearchEntry {
  macro: Macro;
  trigger: string;
  expansion: string;
}

export const buildSearchIndex = (macros: Macro[]): SearchEntry[] =>
  macros.map((macro) => ({
    macro,
    trigger: foldSearchText(macro.trigger),
    expansion: foldSearchText(macro.expansion),
  }));

/** Returns the matches in triggers, then the matches in expansions. */
export const searchMacros = (index: SearchEntry[], query: string): Macro[] => {
  const term = foldSearchText(query.trim());
  const triggerMatches: Macro[] = [];
  const expansionMatches: Macro[] = [];
  for (const { macro, trigger, expansion } of index) {
    if (trigger.includes(term)) triggerMatches.push(macro);
    else if (expansion.includes(term)) expansionMatches.push(macro);
  }
  return [...triggerMatches, ...expansionMatches];
};
