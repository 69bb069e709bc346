import { formatCount, formatNumber } from "@/common/format";
import {
  formatOneLine,
  revealOuterWhitespace,
  truncateMiddle,
} from "@/common/textPreview";
import { CLIP_NOTICES } from "@/keyboard/config/parameters/clipNotices";
import { formatItemLabel } from "@/keyboard/engine/layout/itemLabels";
import { SAVE_FAILURE_MESSAGES } from "@/records/saveFailure";
import { UNPAIRED_SURROGATE_MESSAGE } from "@/records/storableText";
import { LIMITS } from "@/schema/limits";
import type { Clip } from "@/schema/records";

import { countNextEvictions, countPins } from "./clipHistory";

const MAX_NAMED_PINS = 5;
const NAME_UNITS = 40;
const PREVIEW_UNITS = 160;
const PREVIEW_LINE_COUNT = 5;

export const CLIP_MESSAGES = {
  ...SAVE_FAILURE_MESSAGES,
  ...CLIP_NOTICES,
  saved: "Saved to history.",
  empty: "The clipboard has no text. Copy something first.",
  tooLong: `Not saved: history keeps clips of up to ${formatNumber(LIMITS.clipLength)} characters.`,
  sensitive: "Not saved: the app you copied this from marked it as sensitive.",
  malformed: `Not saved: the text ${UNPAIRED_SURROGATE_MESSAGE}.`,
  unreadable: "Couldn't read the clipboard. Allow pasting and try again.",
  noFullAccess: "Clipboard History needs Full Access.",
};

export const formatClipName = ({ text }: Clip): string =>
  text.trim() === ""
    ? formatItemLabel(text)
    : formatOneLine(truncateMiddle(text, NAME_UNITS));

/** Shows both ends of the text, and whitespace that would be invisible there. */
export const formatClipPreview = ({ text }: Clip): string => {
  if (text.trim() === "") return formatItemLabel(text);
  const preview = revealOuterWhitespace(truncateMiddle(text, PREVIEW_UNITS));
  const lines = preview.split(/\r\n?|\n/);
  if (lines.length <= PREVIEW_LINE_COUNT) return preview;
  return [...lines.slice(0, 2), "…", ...lines.slice(-2)].join("\n");
};

export const describeClipCounts = (clips: Clip[]): string => {
  const pinCount = countPins(clips);
  const counts = `${clips.length - pinCount} recent, ${pinCount} pinned`;
  const evictionCount = countNextEvictions(clips);
  if (evictionCount === 0) return counts;
  const subject =
    evictionCount === 1
      ? "oldest unpinned clip"
      : `${evictionCount} oldest unpinned clips`;
  return `${counts}. Your next copy removes the ${subject}.`;
};

/** `showsText` is false without Full Access, when clips stay hidden. */
export const describeClearAll = (clips: Clip[], showsText: boolean): string => {
  const pins = clips.filter((clip) => clip.pinned);
  if (pins.length === 0)
    return "This removes your whole history. It can't be undone.";

  const summary = `This removes your whole history, including ${formatCount(pins.length, "pinned clip")}. It can't be undone.`;
  if (!showsText) return summary;
  const names = pins
    .slice(0, MAX_NAMED_PINS)
    .map((clip) => `• ${formatClipName(clip)}`);
  if (pins.length > MAX_NAMED_PINS)
    names.push(`and ${pins.length - MAX_NAMED_PINS} more`);
  return [summary, "", ...names].join("\n");
};

const DATE_FORMAT = new Intl.DateTimeFormat(undefined, {
  month: "short",
  day: "numeric",
  hour: "numeric",
  minute: "2-digit",
});

/** Returns "" if `timestamp` is invalid. */
export const formatCopyTime = (timestamp: string): string => {
  const epochMs = Date.parse(timestamp);
  return Number.isNaN(epochMs) ? "" : DATE_FORMAT.format(epochMs);
};
