import {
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

/** Folding leaves a space and a to z unchanged, and they make up most text. */
const isFoldedUnit = (unit: number): boolean =>
  unit === 0x20 || (unit >= 0x61 && unit <= 0x7a);

/** Returns the format of the fields of `SearchTerms`. */
export const joinWords = (words: string[]): string =>
  ["", ...words, ""].join(" ");

/** Splits queries and searched text alike into words that compare exactly. */
export class Tokenizer {
  /** Looking up Unicode properties for each code point would dominate indexing. */
  private readonly foldedCodePoints = new Map<number, string>();

  /** Returns the folded words, with at least one space on both sides of each. */
  foldText(text: string): string {
    const pieces = [" "];
    let runStart = 0;
    for (let index = 0; index < text.length; index += 1) {
      if (index < runStart || isFoldedUnit(text.charCodeAt(index))) continue;
      const codePoint = text.codePointAt(index) ?? 0;
      pieces.push(text.slice(runStart, index), this.getFolded(codePoint));
      runStart = index + (codePoint > 0xffff ? 2 : 1);
    }
    pieces.push(text.slice(runStart), " ");
    return pieces.join("");
  }

  /** Returns the distinct folded words. Each symbol is a word of its own. */
  listWords(text: string): string[] {
    const words = new Set(this.foldText(text).split(" "));
    return [...words].filter((word) => word !== "");
  }

  private getFolded(codePoint: number): string {
    let folded = this.foldedCodePoints.get(codePoint);
    if (folded === undefined) {
      folded = foldCodePoint(String.fromCodePoint(codePoint));
      this.foldedCodePoints.set(codePoint, folded);
    }
    return folded;
  }
}
