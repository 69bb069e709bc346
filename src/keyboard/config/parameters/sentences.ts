/** What may stand between a sentence's end and the next one's first letter. */
export const SENTENCE_GAP = {
  /** Directly before the letter. */
  openers: [..."\"'“‘„‚«»‹([¿¡*_~"],
  /** Before the last space: closing marks, and the markers that start a line. */
  separators: [..."\"'”’“»«›)]*_~#>-+[•—–"],
};
