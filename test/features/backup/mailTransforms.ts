/** What mail and chat apps do to the text of a message. */

const mapLines = (text: string, mapLine: (line: string) => string[]) =>
  text.split("\n").flatMap(mapLine).join("\n");

const splitByPattern = (text: string, source: string) =>
  mapLines(text, (line) => line.match(new RegExp(source, "gu")) ?? [""]);

const removeTrailingSpaces = (text: string) => text.replace(/ +$/gm, "");

/** Breaks at exactly `width` characters, as `fold` does. */
export const wrapAtColumn = (text: string, width = 76) =>
  splitByPattern(text, `.{1,${width}}`);

/** Breaks after a space, which stays, and splits long words, as `fold -s` does. */
export const wrapKeepingSpaces = (text: string, width = 76) =>
  splitByPattern(text, `.{1,${width}}$|.{0,${width - 1}} |.{${width}}`);

/** Replaces a space with the break, and splits long words. */
export const wrapSplittingWords = (text: string, width = 76) =>
  removeTrailingSpaces(wrapKeepingSpaces(text, width));

/** Replaces a space with the break, and never splits a word. */
export const wrapAtSpaces = (text: string, width = 76) =>
  removeTrailingSpaces(splitByPattern(text, `.{1,${width}}(?: |$)|\\S+ ?`));

export const quoteLines = (text: string, prefix = "> ") =>
  mapLines(text, (line) => [prefix + line]);

export const applySmartPunctuation = (text: string) =>
  text.replace(/(?<!\\)"((?:\\.|[^"\\])*)"/g, "“$1”").replaceAll("--", "—");

/** Transforms that lose no information in any backup format. */
export const LOSSLESS_TRANSFORMS: Record<string, (text: string) => string> = {
  "a byte-order mark": (text) => `\ufeff${text}`,
  CRLF: (text) => text.replaceAll("\n", "\r\n"),
  CR: (text) => text.replaceAll("\n", "\r"),
  "blank lines": (text) => `\n\n  ${text.replaceAll("\n", "\n\n")}\n\n`,
  "joined lines": (text) => text.replace(/\s+/g, " "),
  "a code fence": (text) => `\`\`\`json\n${text}\n\`\`\``,
  "a greeting and a signature": (text) =>
    `Here's "my setup:\n\n${text}\n\n-- \nAda {she/her}, 0001 2345`,
  "an open brace in a greeting": (text) => `Sorry :-{ it's "late\n${text}`,
  "an attachment's name": (text) => `precision-keyboard-backup.txt\n${text}`,
  "a chat header": (text) => `[09:30, 05/01/2027] Ada: ${text}`,
  "reply marks": (text) => quoteLines(text, "> > "),
  "reply marks with no space": (text) => quoteLines(text, ">>"),
  "no-break spaces": (text) => text.replaceAll(" ", "\u00a0"),
  "a quoted second copy": (text) => `${text}\n\n${quoteLines(text)}`,
};
