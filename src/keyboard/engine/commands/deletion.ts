import { eraseSelection, eraseText } from "../field/edits";
import { hasSelection, runAfterReport } from "../field/field";
import { createCharacterScanner, type Scanner } from "../field/scanners";
import { eraseAcross, moveAcross } from "../field/traversal";
import { isTerminal } from "../policy";
import type { KeyboardState } from "../state";
import type { EditMemory } from "./action";
import { revertExpansion } from "./macros";

const eraseLastGrapheme = (state: KeyboardState, typedUnits: number): void => {
  const { context } = state.field;
  const grapheme = state.dependencies.graphemes.getLast(context.before);
  state.memory.typedUnits = Math.max(0, typedUnits - grapheme.length);
  state.field.isDirty = true;
  if (isTerminal(state.host)) {
    // Unlike other key events, this one keeps the trigger that is being typed.
    state.effects.push({
      type: "sendKey",
      key: "delete",
      ctrl: false,
      alt: false,
    });
    const end = context.before.length - grapheme.length;
    state.field.context = { ...context, before: context.before.slice(0, end) };
  } else if (grapheme === "") {
    state.effects.push({ type: "backspace" });
  } else {
    eraseText(state, grapheme);
  }
};

export const deleteBackward = (
  state: KeyboardState,
  previous: EditMemory,
): void => {
  const { field } = state;
  if (previous.expansion !== null) {
    revertExpansion(state, previous.expansion);
  } else if (hasSelection(field)) {
    eraseSelection(state);
  } else if (field.context.before === "" && !field.context.reachesStart) {
    runAfterReport(field, () => eraseLastGrapheme(state, previous.typedUnits));
  } else {
    eraseLastGrapheme(state, previous.typedUnits);
  }
};

export const deleteForward = (state: KeyboardState): void => {
  if (hasSelection(state.field)) {
    eraseSelection(state);
    return;
  }
  const scanner = createCharacterScanner(state.dependencies.graphemes, "right");
  moveAcross(state, scanner, (grapheme) => eraseText(state, grapheme));
};

/** Deletes the selection if there is one, or else what `scanner` crosses. */
export const deleteSpan = (state: KeyboardState, scanner: Scanner): void => {
  if (hasSelection(state.field)) eraseSelection(state);
  else eraseAcross(state, scanner);
};
