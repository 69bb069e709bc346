import type { Integer } from "@/schema/primitives";

export const MARKDOWN = {
  fence: "```",
  fenceCharacters: ["`", "~"],
  codeDelimiter: "`",
  codeIndents: ["    ", "\t"],
  tableDelimiter: "|",
  rule: "\n---\n",
  linkStart: "[",
  linkTarget: "](url",
  linkEnd: ")",
  headingMarker: "#",
  maxHeadingLevel: 6 as Integer,
  listMarker: "- ",
  indent: "  ",
  bullets: ["- ", "* ", "+ "],
  numberSuffixes: [". ", ") "],
  maxNumberDigits: 9 as Integer,
  /** The first is the unchecked box that a new item gets. */
  taskBoxes: ["[ ] ", "[x] ", "[X] "],
};
