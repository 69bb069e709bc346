import { MATCH_COSTS } from "@/keyboard/config/parameters/search";
import type { SearchTerms } from "@/schema/search";

import { joinWords } from "./tokenizer";

export interface Match {
  /** An index into the matcher's `entries`. */
  index: number;
  cost: number;
}

export const compareMatches = (first: Match, second: Match): number =>
  first.cost - second.cost || first.index - second.index;

/** Returns the cost of `word` in each of `entries`. */
const computeCosts = (entries: SearchTerms[], word: string): number[] => {
  const prefix = ` ${word}`;
  const wholeWord = ` ${word} `;
  // Each search resumes at the previous one's match, so `field` is scanned once.
  const getCost = (
    field: string,
    wordCost: number,
    prefixCost: number,
  ): number => {
    const infixIndex = field.indexOf(word);
    if (infixIndex < 0) return MATCH_COSTS.absent;
    const prefixIndex = field.indexOf(prefix, infixIndex - 1);
    if (prefixIndex < 0) return MATCH_COSTS.infix;
    return field.includes(wholeWord, prefixIndex) ? wordCost : prefixCost;
  };
  return entries.map(({ name, keywords }) =>
    Math.min(
      getCost(name, MATCH_COSTS.nameWord, MATCH_COSTS.namePrefix),
      getCost(keywords, MATCH_COSTS.keyword, MATCH_COSTS.keywordPrefix),
    ),
  );
};

/** Finds the entries that contain every word of a query, in any order. */
export class Matcher {
  /** For the previous query's words. A keystroke changes at most one of them. */
  private costsByWord = new Map<string, number[]>();

  constructor(private readonly entries: SearchTerms[]) {}

  /** Returns the matches in the order of `entries`. */
  findMatches(words: string[]): Match[] {
    const wordCosts = words.map(
      (word) => this.costsByWord.get(word) ?? computeCosts(this.entries, word),
    );
    this.costsByWord = new Map(
      words.map((word, index) => [word, wordCosts[index]]),
    );
    const wholeName = joinWords(words);
    const matches: Match[] = [];
    this.entries.forEach(({ name }, index) => {
      const cost =
        name === wholeName
          ? MATCH_COSTS.wholeName
          : wordCosts.reduce((sum, costs) => sum + costs[index], 0);
      if (cost < MATCH_COSTS.absent) matches.push({ index, cost });
    });
    return matches;
  }
}
