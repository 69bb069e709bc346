import { SEARCH_PARAMETERS } from "@/keyboard/config/parameters/search";
import {
  alignToCodePoint,
  isCombiningMark,
  isInvisible,
  isLetterOrDigit,
} from "@/records/characters";

/** Drops case and diacritics, and puts spaces around anything but a letter or digit. */
const foldCodePoint = (codePoint: string): string => {
  if (isInvisible(codePoint)) return " ";
  if (isCombiningMark(codePoint)) return "";
  if (!isLetterOrDigit(codePoint)) return ` ${codePoint} `;
  // The round trip through upper case equates ß with ss, ς with σ and ı with i.
  const caseless = codePoint.toLowerCase().toUpperCase().toLowerCase();
  return [...caseless.normalize("NFD")]
    .filter((part) => !isCombiningMark(part))
    .join("");
};

const listDistinctWords = (text: string): string[] =>
  [...new Set(text.split(" "))].filter((word) => word !== "");

/**
 * Splits a long word into overlapping chunks. A run of one letter is the slowest
 * text to scan, and its chunks are equal, so the index keeps few of them.
 */
const splitIntoChunks = (word: string): string[] => {
  const chunks: string[] = [];
  for (
    let start = 0;
    start < word.length;
    start += SEARCH_PARAMETERS.chunkStepUnits
  ) {
    const end =
      start +
      SEARCH_PARAMETERS.chunkStepUnits +
      SEARCH_PARAMETERS.chunkOverlapUnits;
    chunks.push(
      word.slice(alignToCodePoint(word, start), alignToCodePoint(word, end)),
    );
  }
  return chunks;
};

/** Returns the format of the fields of `SearchTerms`. */
export const joinWords = (words: string[]): string =>
  ["", ...words, ""].join(" ");

/** Splits queries and searched text alike into words that compare exactly. */
export class Tokenizer {
  /** Looking up Unicode properties for each code point would dominate indexing. */
  private readonly foldedCodePoints = new Map<string, string>();

  /** Returns the distinct folded words. Each symbol is a word of its own. */
  listWords(text: string): string[] {
    // Folding costs the most, so repetitions are also dropped before it.
    const distinctText = listDistinctWords(text).join(" ");
    let foldedText = "";
    for (const codePoint of distinctText) {
      let folded = this.foldedCodePoints.get(codePoint);
      if (folded === undefined) {
        folded = foldCodePoint(codePoint);
        this.foldedCodePoints.set(codePoint, folded);
      }
      foldedText += folded;
    }
    return listDistinctWords(foldedText);
  }

  /** Returns a field of `SearchTerms`. */
  indexText(text: string): string {
    const chunks = this.listWords(text).flatMap(splitIntoChunks);
    return joinWords([...new Set(chunks)]);
  }
}
