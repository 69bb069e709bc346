import type { Effect } from "@/schema/effects";
import { UNKNOWN_CONTEXT } from "@/keyboard/engine/field/context";
import type { TextTarget } from "@/keyboard/view/textTarget";

import type { FieldElement } from "./domTextTarget";

const formatEffect = (effect: Effect): string => {
  if (effect.type === "insert") return effect.text;
  if (effect.type !== "sendKey") return `<${effect.type}>`;
  const { key, ctrl, alt } = effect;
  const modifiers = (ctrl ? "Ctrl+" : "") + (alt ? "Alt+" : "");
  const name = key[0].toUpperCase() + key.slice(1);
  return `<${modifiers}${name}>${key === "enter" ? "\n" : ""}`;
};

/** Prints what it receives in `field` and, like a terminal, exposes no text. */
export const createTerminalTarget = (field: FieldElement): TextTarget => ({
  applyEffects: (effects) => {
    field.value += effects.map(formatEffect).join("");
    field.scrollTop = field.scrollHeight;
  },
  getReport: () => ({ ...UNKNOWN_CONTEXT, isReadable: false }),
  addChangeListener: () => () => {},
});
