import type { Integer } from "@/schema/primitives";
import type { Indent } from "@/schema/settings";

export const MARKDOWN = {
  fence: "```",
  fenceCharacters: ["`", "~"],
  codeDelimiter: "`",
  tableDelimiter: "|",
  /** Each segment ends at a stop. */
  tableSegments: ["| ", " | ", " |\n| --- | --- |\n| ", " | ", " |"],
  rule: "\n---\n",
  linkPlaceholder: "url",
  /** Besides `scheme://`, these start an address. */
  addressPrefixes: ["www.", "mailto:", "tel:"],
  /** Without a scheme, a `www.` address would be a relative link. */
  defaultScheme: "https://",
  maxHeadingLevel: 6 as Integer,
  /** The first is the one that the List key inserts. */
  bullets: ["-", "*", "+"],
  numberSuffixes: [".", ")"],
  maxNumberDigits: 9 as Integer,
  /** The first is the unchecked box that a new item gets. */
  taskBoxes: ["[ ] ", "[x] ", "[X] "],
  /** One level, where no list item decides the width. */
  indent: "  ",
  /** The distance between tab stops, and the indentation that starts a code block. */
  tabWidth: 4 as Integer,
  /** The earlier lines that a command reads to find an item's parent. */
  maxListLines: 100 as Integer,
  /** The unclosed `*` and `_` that a closing one is tried against, so parsing stays linear. */
  maxOpenDelimiters: 64 as Integer,
};

/** What Tab types, for each value of the `indent` setting. */
export const INDENT_TEXTS: Record<Indent, string> = {
  tab: "\t",
  "2": "  ",
  "4": "    ",
};
