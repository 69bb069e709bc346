import { formatNumber } from "@/common/format";
import { formatOneLine, truncateText } from "@/common/textPreview";

const MAX_LISTED_COUNT = 8;
const MAX_NAME_UNITS = 32;

/** Bounds a trigger or a field name from unvalidated text, for a message. */
export const formatName = (name: string): string =>
  `"${formatOneLine(truncateText(name, MAX_NAME_UNITS))}"`;

/** Returns "a", "a and b" or "a, b and c". A long list ends in "and 5 more". */
export const formatList = (names: string[]): string => {
  const listed = names.slice(0, MAX_LISTED_COUNT);
  if (names.length > listed.length) {
    listed.push(`${formatNumber(names.length - listed.length)} more`);
  }
  const last = listed.pop() ?? "";
  return listed.length === 0 ? last : `${listed.join(", ")} and ${last}`;
};
