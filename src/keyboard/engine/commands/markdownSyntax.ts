import { MARKDOWN } from "@/keyboard/config/parameters/markdown";

import { countIndent, countLeading, splitLines } from "./lines";

const { bullets, taskBoxes, numberSuffixes, maxNumberDigits } = MARKDOWN;

/** Returns the marker of the list item after `item`, or "" if it is not one. */
export const getNextListMarker = (item: string): string => {
  const bullet = bullets.find((marker) => item.startsWith(marker));
  if (bullet !== undefined) {
    const isTask = taskBoxes.some((box) => item.startsWith(bullet + box));
    return isTask ? bullet + taskBoxes[0] : bullet;
  }
  const digitCount = countLeading(item, (unit) => unit >= "0" && unit <= "9");
  const suffix = numberSuffixes.find((text) =>
    item.startsWith(text, digitCount),
  );
  if (digitCount === 0 || digitCount > maxNumberDigits || suffix === undefined)
    return "";
  return `${Number(item.slice(0, digitCount)) + 1}${suffix}`;
};

/** Returns the fence that `line` opens or closes a code block with, or "". */
const getFence = (line: string): string => {
  const text = line.slice(countIndent(line));
  const length = countLeading(text, (unit) => unit === text[0]);
  const isFence =
    length >= MARKDOWN.fence.length &&
    MARKDOWN.fenceCharacters.includes(text[0]) &&
    !text.includes(MARKDOWN.codeDelimiter, length);
  return isFence ? text.slice(0, length) : "";
};

const endsInCodeBlock = (lines: string[]): boolean => {
  let openFence = "";
  for (const line of lines) {
    const fence = getFence(line);
    if (openFence === "") openFence = fence;
    else if (fence.startsWith(openFence)) openFence = "";
  }
  return openFence !== "";
};

/** A span closes with a run of as many backticks as opened it. */
const endsInCodeSpan = (line: string): boolean => {
  let openLength = 0;
  let runLength = 0;
  for (let index = 0; index <= line.length; index += 1) {
    if (line[index] === MARKDOWN.codeDelimiter) {
      runLength += 1;
      continue;
    }
    if (openLength === 0) openLength = runLength;
    else if (runLength === openLength) openLength = 0;
    runLength = 0;
  }
  return openLength > 0;
};

const isIndentedCode = (line: string): boolean =>
  MARKDOWN.codeIndents.some((indent) => line.startsWith(indent)) &&
  getNextListMarker(line.slice(countIndent(line))) === "";

/** `text` must not end with a line break. */
export const endsInCodeOrTable = (text: string): boolean => {
  const lines = splitLines(text);
  const line = lines[lines.length - 1];
  return (
    line.includes(MARKDOWN.tableDelimiter) ||
    isIndentedCode(line) ||
    endsInCodeSpan(line) ||
    endsInCodeBlock(lines)
  );
};
