import type { ModifierName } from "@/schema/commands";
import type { ShiftState } from "@/schema/keyboardConfig";

import type { InputTarget } from "./inputTarget";
import type { Key } from "./layout/types";

/** A touch on a modifier, with the state that cancelling the touch restores. */
interface ModifierHold {
  pointerId: number;
  previousState: ShiftState;
  hadAutomaticCapital: boolean;
  /** The modifier has applied to a key during the hold. */
  isChorded: boolean;
}

interface Modifier {
  /** `shifted` applies to one key. */
  state: ShiftState;
  hold: ModifierHold | null;
}

export const MODIFIER_NAMES: ModifierName[] = ["shift", "ctrl", "alt"];

const NEXT_STATE: Record<ShiftState, ShiftState> = {
  off: "shifted",
  shifted: "locked",
  locked: "off",
};

const createModifiers = (): Record<ModifierName, Modifier> => ({
  shift: { state: "off", hold: null },
  ctrl: { state: "off", hold: null },
  alt: { state: "off", hold: null },
});

export class Modifiers {
  private modifiers = createModifiers();

  constructor(private readonly getInputTarget: () => InputTarget) {}

  /** Returns the state that the modifier's key shows. */
  getState(name: ModifierName): ShiftState {
    const { state } = this.modifiers[name];
    return state === "off" && this.hasAutomaticCapital(name)
      ? "shifted"
      : state;
  }

  isHeld(name: ModifierName): boolean {
    return this.modifiers[name].hold !== null;
  }

  isActive(name: ModifierName): boolean {
    return this.getState(name) !== "off" || this.isHeld(name);
  }

  getOutputs(key: Key): string[] {
    return this.isActive("shift") ? key.shiftedOutputs : key.outputs;
  }

  getSideOutputs(key: Key): string[] {
    return this.isActive("shift") ? key.shiftedSideOutputs : key.sideOutputs;
  }

  /** Cancels an automatic capital, or else advances to the next state. */
  cycleModifier(name: ModifierName): void {
    const modifier = this.modifiers[name];
    if (this.getState(name) === modifier.state)
      modifier.state = NEXT_STATE[modifier.state];
    if (name === "shift") this.getInputTarget().setAutomaticCapital(false);
  }

  pressModifier(name: ModifierName, pointerId: number): void {
    const modifier = this.modifiers[name];
    modifier.hold = {
      pointerId,
      previousState: modifier.state,
      hadAutomaticCapital: this.hasAutomaticCapital(name),
      isChorded: false,
    };
    this.cycleModifier(name);
  }

  /** Call it when the modifier has applied to a key. */
  consumeModifier(name: ModifierName): void {
    const modifier = this.modifiers[name];
    if (modifier.hold !== null) modifier.hold.isChorded = true;
    else if (modifier.state === "shifted") modifier.state = "off";
  }

  releasePointer(pointerId: number): void {
    for (const name of MODIFIER_NAMES) {
      const modifier = this.modifiers[name];
      if (modifier.hold?.pointerId !== pointerId) continue;
      if (modifier.hold.isChorded) modifier.state = "off";
      modifier.hold = null;
    }
  }

  cancelPointer(pointerId: number): void {
    for (const name of MODIFIER_NAMES) {
      if (this.modifiers[name].hold?.pointerId === pointerId)
        this.cancelHold(name);
    }
  }

  cancelHolds(): void {
    for (const name of MODIFIER_NAMES) this.cancelHold(name);
  }

  clearModifiers(): void {
    this.modifiers = createModifiers();
  }

  private hasAutomaticCapital(name: ModifierName): boolean {
    return name === "shift" && this.getInputTarget().hasAutomaticCapital();
  }

  /** Restores the state before the hold, less what keys have consumed. */
  private cancelHold(name: ModifierName): void {
    const modifier = this.modifiers[name];
    const { hold } = modifier;
    if (hold === null) return;
    modifier.hold = null;
    modifier.state = hold.previousState;
    if (hold.isChorded) this.consumeModifier(name);
    else if (hold.hadAutomaticCapital)
      this.getInputTarget().setAutomaticCapital(true);
  }
}
