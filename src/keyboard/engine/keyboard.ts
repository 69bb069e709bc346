import { isLetter } from "@/records/characters";
import type { EditCommand, KeyEvent } from "@/schema/editCommands";

import type { Environment } from "./environment";
import type { FieldTarget } from "./fieldTarget";
import type { InputTarget } from "./inputTarget";
import type { Languages } from "./languages/languages";
import type { Modifiers } from "./modifiers";
import type { Output } from "./output";
import type { Panels } from "./panels/panels";
import { isTerminal } from "./policy";

/** What a key's command can act on. */
export interface Keyboard {
  readonly environment: Environment;
  readonly output: Output;
  readonly panels: Panels;
  readonly modifiers: Modifiers;
  readonly languages: Languages;
  readonly fieldTarget: FieldTarget;
}

export interface KeyPress {
  /** The key's output, after remaps, shift and gestures. */
  text: string;
  /** The touch's own timestamp. */
  time: number;
  /** A later repetition of a held key. */
  isRepeat: boolean;
  /** Shift changed the key's output. */
  isShifted: boolean;
}

export const createPress = (time: number, text = ""): KeyPress => ({
  text,
  time,
  isRepeat: false,
  isShifted: false,
});

/** Shift selects and outdents while held. In a terminal, one tap is enough. */
const appliesShift = (
  { environment, modifiers }: Keyboard,
  command: EditCommand,
): boolean => {
  const isShiftable =
    command.type === "tab" ||
    command.type === "sendKey" ||
    (command.type === "text" && command.operation === "move");
  const isArmed =
    isTerminal(environment.host) && modifiers.getState("shift") === "shifted";
  return isShiftable && (isArmed || modifiers.isHeld("shift"));
};

export const sendInput = (
  keyboard: Keyboard,
  target: InputTarget,
  command: EditCommand,
  keyEvent: KeyEvent | null,
  { text, time, isRepeat, isShifted }: KeyPress,
): void => {
  const { modifiers } = keyboard;
  const ctrl = modifiers.isActive("ctrl");
  const alt = modifiers.isActive("alt");
  const shift = appliesShift(keyboard, command);
  modifiers.consumeModifier("ctrl");
  modifiers.consumeModifier("alt");
  if (shift || isShifted || (command.type === "type" && isLetter(text)))
    modifiers.consumeModifier("shift");
  target.handleInput({
    command,
    text,
    keyEvent,
    ctrl,
    alt,
    shift,
    time,
    isRepeat,
  });
};
