import { formatCount, formatNumber } from "@/common/format";
import { formatOneLine } from "@/common/textPreview";
import type { Clip } from "@/records/clips";
import { LIMITS } from "@/records/limits";
import { SAVE_FAILURE_MESSAGE } from "@/records/saveFailure";
import { UNPAIRED_SURROGATE_MESSAGE } from "@/records/storableText";

import type { SaveClipboardResult } from "./clipboardCapture";
import {
  type ClipChangeResult,
  countNextEvictions,
  countPins,
} from "./clipHistory";

const MAX_NAMED_PINS = 5;
const PIN_NAME_UNITS = 28;

export const CLIP_MESSAGES: Record<
  SaveClipboardResult | Exclude<ClipChangeResult, "changed">,
  string
> = {
  added: "Saved to history.",
  empty: "The clipboard has no text. Copy something first.",
  tooLong: `Not saved: history keeps clips of up to ${formatNumber(LIMITS.clipLength)} characters.`,
  sensitive: "Not saved: the app you copied this from marked it as sensitive.",
  malformed: `Not saved: the text ${UNPAIRED_SURROGATE_MESSAGE}.`,
  unreadable: "Couldn't read the clipboard. Allow pasting and try again.",
  noFullAccess: "Clipboard History needs Full Access.",
  failed: SAVE_FAILURE_MESSAGE,
  pinLimit: `You can pin at most ${LIMITS.pinCount} clips. Unpin one first.`,
  movedToTop:
    "Unpinned and moved to the top, so your next copy won't remove it.",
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
    .map((clip) => `• ${formatOneLine(clip.text, PIN_NAME_UNITS)}`);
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
