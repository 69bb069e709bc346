import { SLIP_COSTS, TAP_KEY_IDS } from "@/keyboard/config/parameters/tapModel";
import type { ItemOperation } from "@/schema/commands";
import type { Host } from "@/schema/events";

import type { Key } from "../layout/types";

const getItemOperation = ({
  definition: { action },
}: Key): ItemOperation | null =>
  action.command.type === "item" ? action.command.operation : null;

export const isShiftKey = ({ definition: { action } }: Key): boolean =>
  action.command.type === "modifier" && action.command.modifier === "shift";

/** Every other key is a function key. */
export const isTextKey = (key: Key): boolean =>
  key.definition.behavior === "character" ||
  key.definition.behavior === "space" ||
  getItemOperation(key) === "typeEmoji";

/** True if a press of `key` shows that the user is typing. */
export const isTypingKey = (key: Key): boolean =>
  isTextKey(key) || isShiftKey(key) || key.definition.behavior === "delete";

/** Returns the cost of a function key: the harm of pressing it by accident. */
export const getSlipCost = (key: Key, host: Host): number => {
  const { id } = key;
  const submitsText =
    id === TAP_KEY_IDS.returnKey &&
    (host.returnAction !== "newline" || host.fieldKind === "terminal");
  const operation = getItemOperation(key);
  const insertsStoredText =
    operation === "pasteClip" || operation === "insertMacro";
  if (submitsText || insertsStoredText || TAP_KEY_IDS.severeSlip.includes(id)) {
    return SLIP_COSTS.severe;
  }
  return TAP_KEY_IDS.minorSlip.includes(id)
    ? SLIP_COSTS.minor
    : SLIP_COSTS.moderate;
};
