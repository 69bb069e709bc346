import { METRICS } from "@/keyboard/config/parameters/metrics";
import { STATUS_PREFIXES } from "@/keyboard/config/parameters/strings";
import { alignToCodePoint } from "@/records/characters";

import type { Keyboard } from "../keyboard";
import { formatItemLabel } from "../layout/itemLabels";
import { countMarkedWords } from "../touch/slides";
import type { Touch } from "../touch/types";

/** Keeps both ends, since either may be the one that moves. */
const abbreviateText = (text: string): string => {
  const endUnits = METRICS.statusEndUnits;
  if (text.length <= 2 * endUnits) return formatItemLabel(text);
  const start = text.slice(0, alignToCodePoint(text, endUnits));
  const end = text.slice(alignToCodePoint(text, text.length - endUnits));
  return formatItemLabel(`${start}…${end}`);
};

/** Describes marked text that the field itself does not show, or returns null. */
export const getStatus = (
  { fieldTarget, panels }: Keyboard,
  touch: Touch | null,
): string | null => {
  if (touch?.mode.type === "markWords") {
    const words = panels.getInputTarget().getLastWords(countMarkedWords(touch));
    return words === ""
      ? null
      : `${STATUS_PREFIXES.deletion}: ${abbreviateText(words)}`;
  }
  const selection = fieldTarget.getKeyboardSelection();
  return selection === null
    ? null
    : `${selection.length} ${STATUS_PREFIXES.selection}: ${abbreviateText(selection.text)}`;
};
