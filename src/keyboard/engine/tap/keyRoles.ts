import { SLIP_COSTS, TAP_KEY_IDS } from "@/keyboard/config/parameters/tapModel";
import type { Host } from "@/schema/events";

import type { Key } from "../layout/types";

/** Every other key is a function key. */
export const isTextKey = ({ definition }: Key): boolean =>
  definition.behavior === "character" ||
  definition.behavior === "space" ||
  definition.action.command.type === "typeEmoji";

/** True if a press of `key` shows that the user is typing. */
export const isTypingKey = (key: Key): boolean =>
  isTextKey(key) ||
  key.definition.behavior === "shift" ||
  key.definition.behavior === "delete";

/** Returns the cost of a function key: the harm of pressing it by accident. */
export const getSlipCost = ({ id, definition }: Key, host: Host): number => {
  const submitsText =
    id === TAP_KEY_IDS.returnKey &&
    (host.returnAction !== "newline" || host.fieldKind === "terminal");
  const isClip = definition.action.command.type === "pasteClip";
  if (submitsText || isClip || TAP_KEY_IDS.severeSlip.includes(id)) {
    return SLIP_COSTS.severe;
  }
  return TAP_KEY_IDS.minorSlip.includes(id)
    ? SLIP_COSTS.minor
    : SLIP_COSTS.moderate;
};
