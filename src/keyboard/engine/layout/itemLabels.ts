import { WHITESPACE_NAMES } from "@/keyboard/config/parameters/strings";
import { isWhitespace } from "@/records/characters";

/** Counts each kind of character in `whitespace`, as in "Space ×2, Tab ×1". */
const describeWhitespace = (whitespace: string): string => {
  const countCharacters = (expected: string): number =>
    [...whitespace].filter((character) => character === expected).length;
  const tabCount = countCharacters("\t");
  const lineFeedCount = countCharacters("\n");
  const returnCount = countCharacters("\r");
  return [
    {
      name: WHITESPACE_NAMES.space,
      count: whitespace.length - tabCount - lineFeedCount - returnCount,
    },
    { name: WHITESPACE_NAMES.tab, count: tabCount },
    {
      name: WHITESPACE_NAMES.lineBreak,
      count: Math.max(lineFeedCount, returnCount),
    },
  ]
    .filter(({ count }) => count > 0)
    .map(({ name, count }) => `${name} ×${count}`)
    .join(", ");
};

/** Returns `text` as one line that is never blank. */
export const formatItemLabel = (text: string): string => {
  let label = "";
  let followsWhitespace = false;
  for (const character of text) {
    if (!isWhitespace(character))
      label += followsWhitespace && label !== "" ? ` ${character}` : character;
    followsWhitespace = isWhitespace(character);
  }
  return label === "" ? describeWhitespace(text) : label;
};
