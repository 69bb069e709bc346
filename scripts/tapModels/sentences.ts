import { readFileSync } from "node:fs";
import { join } from "node:path";

/** One sentence in this many is held out of the counts. */
const HELD_OUT_INTERVAL = 5;

export interface SentenceSplit {
  training: string[];
  heldOut: string[];
}

/** Reads `<directory>/<languageId>.txt`, which has one sentence a line. */
export const readSentences = (
  directory: string,
  languageId: string,
): SentenceSplit => {
  const sentences = readFileSync(join(directory, `${languageId}.txt`), "utf8")
    .normalize("NFC")
    // Published text has typographic marks where a typist presses plain ones.
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .split("\n")
    .map((line) => line.trim())
    .filter((line) => line !== "");
  const isHeldOut = (index: number): boolean =>
    (index + 1) % HELD_OUT_INTERVAL === 0;
  return {
    training: sentences.filter((_, index) => !isHeldOut(index)),
    heldOut: sentences.filter((_, index) => isHeldOut(index)),
  };
};
