import type { Macro } from "@/schema/records";

interface SearchEntry {
  macro: Macro;
  trigger: string;
  expansion: string;
}

const foldText = (text: string): string => text.normalize("NFC").toLowerCase();

export const buildSearchIndex = (macros: Macro[]): SearchEntry[] =>
  macros.map((macro) => ({
    macro,
    trigger: foldText(macro.trigger),
    expansion: foldText(macro.expansion),
  }));

/** Returns the matches in triggers, then the matches in expansions. */
export const searchMacros = (index: SearchEntry[], query: string): Macro[] => {
  const term = foldText(query.trim());
  const triggerMatches: Macro[] = [];
  const expansionMatches: Macro[] = [];
  for (const { macro, trigger, expansion } of index) {
    if (trigger.includes(term)) triggerMatches.push(macro);
    else if (expansion.includes(term)) expansionMatches.push(macro);
  }
  return [...triggerMatches, ...expansionMatches];
};
