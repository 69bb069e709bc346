import { parseDateOffset } from "@/records/dateOffset";

import { SnippetError } from "../errors";
import type { ExpansionBuilder } from "../expansionBuilder";
import { quoteText } from "../quoteText";
import { STRFTIME_PATTERNS } from "../strftime";

/** A "%" that starts none of these macros is a percent sign. */
const LEXEME_PATTERN = new RegExp(
  [
    "%(?<name>fill(?:text|area|popup|part)?|snippet|key|date):(?<argument>[^%]*)%",
    "%(?<bareName>fill(?:text|area|partend|part|top))%",
    String.raw`%@(?<offsetCount>[+-]\d+)(?<offsetUnit>[YMDhms])`,
    "%(?<dateCode>1[mdHIMS]|[YymBbdeAaHIpMSz])",
    String.raw`%(?<symbol>clipboard|[%|\\<>^v+-])`,
    "[^%]+|%",
  ].join("|"),
  "g",
);

const OFFSET_UNITS: Record<string, string> = {
  Y: "y",
  M: "M",
  D: "d",
  h: "h",
  m: "m",
  s: "s",
};

const KEY_TEXTS = new Map([
  ["return", "\n"],
  ["enter", "\n"],
  ["tab", "\t"],
]);

/** Whether `content` has a macro that ordinary text is unlikely to contain. */
export const hasDistinctiveMacro = (content: string): boolean =>
  /(?<!\d)%\||%clipboard|%fill\w*[:%]|%(?:snippet|key|date):|%@[+-]\d/.test(
    content,
  );

/** Whether `content` has a date code or "%%", as program code may too. */
export const hasAmbiguousMacro = (content: string): boolean =>
  /%%|%1?[YymBbdeAaHIMS](?![A-Za-z\d])/.test(content);

/** `argument` is a list such as "name=Tone:Formal:default=Friendly:width=20". */
const getFillInDefault = (name: string, argument: string): string => {
  if (name !== "fillpopup") {
    const source = argument.replace(/:(?:width|height)=\d+/g, "");
    return /(?:^|:)default=([^]*)/.exec(source)?.[1] ?? "";
  }
  const choices = argument
    .split(":")
    .filter((item) => !item.startsWith("name="));
  const choice =
    choices.find((item) => item.startsWith("default=")) ?? choices[0];
  return choice?.replace(/^default=/, "") ?? "";
};

const addKey = (builder: ExpansionBuilder, keyName: string): void => {
  const text = KEY_TEXTS.get(keyName.toLowerCase());
  if (text === undefined) {
    throw new SnippetError(`It presses the ${quoteText(keyName)} key.`);
  }
  builder.addText(text);
};

/** `contentsByAbbreviation` holds the snippets that `content` can include. */
export const addTextExpanderContent = (
  builder: ExpansionBuilder,
  content: string,
  contentsByAbbreviation: Map<string, string>,
): void => {
  if (/^#! ?\/.*\n\s*\S/.test(content)) {
    throw new SnippetError("It is a shell script.");
  }
  // Date arithmetic accumulates, and applies to all the date codes after it.
  let offsetSource = "";

  const addSnippet = (abbreviation: string): void => {
    const nestedContent = contentsByAbbreviation.get(abbreviation);
    if (nestedContent === undefined) {
      throw new SnippetError(
        `It includes ${quoteText(abbreviation)}, which isn't in this file.`,
      );
    }
    builder.include(abbreviation, () =>
      addTextExpanderContent(builder, nestedContent, contentsByAbbreviation),
    );
  };

  const addMacro = (name: string, argument: string): void => {
    switch (name) {
      case "%":
        return builder.addText("%");
      case "|":
        return builder.addStop();
      case "clipboard":
        return builder.addPart({ type: "clipboard" });
      case "date":
        return builder.addDate(argument, parseDateOffset(offsetSource));
      case "snippet":
        return addSnippet(argument);
      case "key":
        return addKey(builder, argument);
      case "fill":
      case "filltext":
      case "fillarea":
      case "fillpopup":
        if (name === "fillpopup") {
          builder.notes.add("Only the default of its choices is kept.");
        }
        builder.addText(getFillInDefault(name, argument));
        return builder.addStop();
      case "fillpart":
        builder.notes.add("Its optional sections are always typed.");
        return;
      case "<":
      case ">":
      case "^":
      case "v":
        throw new SnippetError(`It presses an arrow key (%${name}).`);
      default:
        // The rest type nothing: they shape the fill-in window, end a selection
        // or an optional section, or choose what happens to the delimiter.
        return;
    }
  };

  for (const { 0: lexeme, groups = {} } of content.matchAll(LEXEME_PATTERN)) {
    const macroName = groups.name ?? groups.bareName ?? groups.symbol;
    // TextExpander writes "%1m" for strftime's unpadded "%-m".
    const datePattern = STRFTIME_PATTERNS[groups.dateCode?.replace("1", "-")];
    if (macroName !== undefined) {
      addMacro(macroName, groups.argument ?? "");
    } else if (datePattern !== undefined) {
      addMacro("date", datePattern);
    } else if (groups.offsetCount !== undefined) {
      offsetSource += groups.offsetCount + OFFSET_UNITS[groups.offsetUnit];
    } else {
      builder.addText(lexeme);
    }
  }
};
