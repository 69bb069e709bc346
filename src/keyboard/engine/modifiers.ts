import type { ShiftState } from "@/schema/keyboardConfig";

import type { Key } from "./layout/types";

/** The capital that the text asks for, as after a double space. */
interface AutomaticCapital {
  hasAutomaticCapital(): boolean;
  setAutomaticCapital(isSet: boolean): void;
}

/** A touch on Shift, with the state that cancelling the touch restores. */
interface ShiftHold {
  pointerId: number;
  previousShift: ShiftState;
  hadAutomaticCapital: boolean;
  /** A letter was typed during the hold. */
  isChorded: boolean;
}

const NEXT_SHIFT_STATE: Record<ShiftState, ShiftState> = {
  off: "shifted",
  shifted: "locked",
  locked: "off",
};

export class Modifiers {
  /** Ctrl and Alt apply to the next key only. */
  ctrl = false;
  alt = false;
  private shift: ShiftState = "off";
  private shiftHold: ShiftHold | null = null;

  constructor(private readonly automaticCapital: AutomaticCapital) {}

  /** Returns the state that the Shift key shows. */
  getShift(): ShiftState {
    const isAutomatic =
      this.shift === "off" && this.automaticCapital.hasAutomaticCapital();
    return isAutomatic ? "shifted" : this.shift;
  }

  isUpperCase(): boolean {
    return this.getShift() !== "off" || this.shiftHold !== null;
  }

  getOutputs(key: Key): string[] {
    return this.isUpperCase() ? key.shiftedOutputs : key.outputs;
  }

  /** Cancels an automatic capital, or else advances to the next state. */
  cycleShift(): void {
    if (this.getShift() === this.shift)
      this.shift = NEXT_SHIFT_STATE[this.shift];
    this.automaticCapital.setAutomaticCapital(false);
  }

  pressShift(pointerId: number): void {
    this.shiftHold = {
      pointerId,
      previousShift: this.shift,
      hadAutomaticCapital: this.automaticCapital.hasAutomaticCapital(),
      isChorded: false,
    };
    this.cycleShift();
  }

  releasePointer(pointerId: number): void {
    if (this.shiftHold?.pointerId !== pointerId) return;
    if (this.shiftHold.isChorded) this.shift = "off";
    this.shiftHold = null;
  }

  cancelPointer(pointerId: number): void {
    if (this.shiftHold?.pointerId === pointerId) this.cancelHold();
  }

  /** Restores shift to its state before the hold, less what letters have consumed. */
  cancelHold(): void {
    const hold = this.shiftHold;
    if (hold === null) return;
    this.shiftHold = null;
    this.shift = hold.previousShift;
    if (hold.isChorded) this.consumeShift();
    else if (hold.hadAutomaticCapital)
      this.automaticCapital.setAutomaticCapital(true);
  }

  /** Call it when a letter is typed. */
  consumeShift(): void {
    if (this.shiftHold !== null) this.shiftHold.isChorded = true;
    else if (this.shift === "shifted") this.shift = "off";
  }

  consumeCtrlAndAlt(): void {
    this.ctrl = false;
    this.alt = false;
  }

  clearModifiers(): void {
    this.consumeCtrlAndAlt();
    this.shift = "off";
    this.shiftHold = null;
  }
}
