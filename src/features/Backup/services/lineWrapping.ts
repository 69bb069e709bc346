// Decides what a line break that a mail app added to an expansion replaced. A
// version 1 export has no raw line break in a string and no two spaces in a row.

export interface WrappedLine {
  /** As it was pasted, with reply marks and indentation. */
  raw: string;
  content: string;
}

export interface Separator {
  text: "" | " ";
  isCertain: boolean;
}

const countCodePoints = (text: string): number => [...text].length;

/** Wrappers count a line's width in code points, UTF-16 units or UTF-8 bytes. */
const WIDTH_MEASURES = [
  countCodePoints,
  (text: string): number => text.length,
  (text: string): number => new TextEncoder().encode(text).length,
];

/** How the lines of an export end before any wrapping. */
const ORIGINAL_BREAK_PATTERN = /[{}[\],]$/;
/** Some wrappers also break after a hyphen or a CJK character. */
const OPTIONAL_BREAK_PATTERN = /(?:\S-|[\u2e80-\u9fff\uff00-\uffef])$/;

/** Returns the lines that reach the wrap column, where a word may be split. */
const findFullLines = (lines: WrappedLine[]): Set<WrappedLine> => {
  // A character that a break split becomes U+FFFD, which has another width.
  const intactLines = lines.filter(({ raw }) => !raw.includes("\ufffd"));
  const getMaxWidth = (measure: (text: string) => number): number =>
    intactLines.reduce((width, { raw }) => Math.max(width, measure(raw)), 0);
  const wrapColumn = getMaxWidth(countCodePoints);
  const measures = WIDTH_MEASURES.filter(
    (measure) => getMaxWidth(measure) === wrapColumn,
  );
  return new Set(
    lines.filter(({ raw }) =>
      measures.some((measure) => measure(raw) === wrapColumn),
    ),
  );
};

/** Returns the separator after each of `lines`, if it ends in an expansion. */
export const inferSeparators = (lines: WrappedLine[]): Separator[] => {
  const fullLines = findFullLines(lines);
  const hasSpaceAtBreak = (index: number): boolean =>
    lines[index].content.endsWith(" ") ||
    lines[index + 1]?.content.startsWith(" ") === true;
  const keptCount = lines.filter((_, index) => hasSpaceAtBreak(index)).length;
  const droppedCount = lines.filter(
    (line, index) =>
      !hasSpaceAtBreak(index) &&
      !fullLines.has(line) &&
      !ORIGINAL_BREAK_PATTERN.test(line.content),
  ).length;
  const isConsistent = keptCount === 0 || droppedCount === 0;
  const splitsWords = fullLines.size > 1;
  // The value after `"settings":` is longer than any line.
  const movesLongWords = lines.some(({ content }) => content === '"settings":');

  return lines.map((line, index) => {
    if (hasSpaceAtBreak(index)) return { text: "", isCertain: true };
    if (keptCount > droppedCount) {
      return { text: "", isCertain: isConsistent && fullLines.has(line) };
    }
    if (OPTIONAL_BREAK_PATTERN.test(line.content)) {
      return { text: "", isCertain: false };
    }
    if (!fullLines.has(line)) return { text: " ", isCertain: isConsistent };
    // A wrapper that breaks at spaces splits only words longer than a line.
    const endsWord =
      line.content.includes(" ") &&
      (movesLongWords ||
        (droppedCount > 0 && lines[index + 1]?.content.includes(" ")));
    return { text: splitsWords && !endsWord ? "" : " ", isCertain: false };
  });
};
