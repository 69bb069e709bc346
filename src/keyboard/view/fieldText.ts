import type { Effect } from "@/schema/effects";
import type { FieldReport, ReportSource } from "@/schema/events";
import { trimContext } from "@/keyboard/engine/field/context";
import type { Graphemes } from "@/services/graphemes";

/** A field's whole text, split at the ends of its selection. */
export interface FieldText {
  before: string;
  selected: string;
  after: string;
}

export const EMPTY_FIELD_TEXT: FieldText = {
  before: "",
  selected: "",
  after: "",
};

const FIELD_EFFECT_TYPES = new Set<Effect["type"]>([
  "insert",
  "erase",
  "eraseSelection",
  "backspace",
  "move",
  "collapseSelection",
  "select",
  "performReturnAction",
  "sendKey",
]);

export const isFieldEffect = ({ type }: Effect): boolean =>
  FIELD_EFFECT_TYPES.has(type);

const createCursorText = (before: string, after: string): FieldText => ({
  before,
  selected: "",
  after,
});

const removeSuffix = (text: string, suffix: string): string =>
  text.endsWith(suffix) ? text.slice(0, text.length - suffix.length) : text;

const applyTextEffect = (
  graphemes: Graphemes,
  text: FieldText,
  effect: Effect,
): FieldText => {
  const { before, selected, after } = text;
  switch (effect.type) {
    case "insert":
      return createCursorText(before + effect.text, after);
    case "erase":
      return { ...text, before: removeSuffix(before, effect.text) };
    case "eraseSelection":
      return createCursorText(before, after);
    case "backspace": {
      const erased = selected === "" ? graphemes.getLast(before) : "";
      return createCursorText(removeSuffix(before, erased), after);
    }
    case "move": {
      const value = before + selected + after;
      const cursor = Math.max(0, before.length + effect.offset);
      return createCursorText(value.slice(0, cursor), value.slice(cursor));
    }
    case "collapseSelection":
      return effect.toEnd
        ? createCursorText(before + selected, after)
        : createCursorText(before, selected + after);
    case "select": {
      const value = before + after;
      const start = before.length + Math.min(0, effect.anchorOffset);
      const end = before.length + Math.max(0, effect.anchorOffset);
      return {
        before: value.slice(0, start),
        selected: value.slice(start, end),
        after: value.slice(end),
      };
    }
    default:
      return text;
  }
};

/** Ignores the effects that change neither the text nor the selection. */
export const applyTextEffects = (
  graphemes: Graphemes,
  text: FieldText,
  effects: Effect[],
): FieldText =>
  effects.reduce(
    (current, effect) => applyTextEffect(graphemes, current, effect),
    text,
  );

/** Reports about `EDITING.contextUnits` on each side of the selection. */
export const createFieldReport = (
  text: FieldText,
  source: ReportSource,
): FieldReport => ({
  source,
  isReadable: true,
  ...trimContext({ ...text, reachesStart: true, reachesEnd: true }),
});
