import type { ShiftState } from "@/schema/keyboardConfig";

import type { Key } from "../layout/types";

export interface Modifiers {
  shift: ShiftState;
  /** The pointer that holds shift down, or null. */
  shiftPointerId: number | null;
  /** A letter was typed during the current hold of shift. */
  isShiftChorded: boolean;
  /** Ctrl and Alt apply to the next key only. */
  ctrl: boolean;
  alt: boolean;
}

const NEXT_SHIFT_STATE: Record<ShiftState, ShiftState> = {
  off: "shifted",
  shifted: "locked",
  locked: "off",
};

export const createModifiers = (): Modifiers => ({
  shift: "off",
  shiftPointerId: null,
  isShiftChorded: false,
  ctrl: false,
  alt: false,
});

export const isUpperCase = (modifiers: Modifiers): boolean =>
  modifiers.shift !== "off" || modifiers.shiftPointerId !== null;

export const getActiveOutputs = (modifiers: Modifiers, key: Key): string[] =>
  isUpperCase(modifiers) ? key.shiftedOutputs : key.outputs;

export const cycleShift = (modifiers: Modifiers): void => {
  modifiers.shift = NEXT_SHIFT_STATE[modifiers.shift];
};

export const releaseShift = (modifiers: Modifiers): void => {
  if (modifiers.isShiftChorded) modifiers.shift = "off";
  modifiers.shiftPointerId = null;
  modifiers.isShiftChorded = false;
};

/** Call it after a letter is typed. */
export const consumeShift = (modifiers: Modifiers): void => {
  if (modifiers.shiftPointerId !== null) modifiers.isShiftChorded = true;
  else if (modifiers.shift === "shifted") modifiers.shift = "off";
};

export const consumeCtrlAndAlt = (modifiers: Modifiers): void => {
  modifiers.ctrl = false;
  modifiers.alt = false;
};
