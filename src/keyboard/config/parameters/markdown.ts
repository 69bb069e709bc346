export const MARKDOWN = {
  fence: "```",
  rule: "\n---\n",
  linkStart: "[",
  linkTarget: "](url",
  linkEnd: ")",
  headingMarker: "#",
  maxHeadingLevel: 6,
  listMarker: "- ",
  indent: "  ",
  bullets: ["- ", "* ", "+ "],
  numberSuffixes: [". ", ") "],
  maxNumberDigits: 9,
  /** The first is the unchecked box that a new item gets. */
  taskBoxes: ["[ ] ", "[x] ", "[X] "],
};
