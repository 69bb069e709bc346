import { NOTICES } from "@/keyboard/config/parameters/strings";
import { isLetter } from "@/records/characters";
import { readClip } from "@/records/clips";
import { SETTING_DEFINITIONS } from "@/schema/settings";
import type { KeyAction } from "@/schema/commands";
import type { EditCommand, KeyEvent } from "@/schema/editCommands";

import { type Environment, getEpochMs } from "./environment";
import type { InputTarget } from "./inputTarget";
import type { Modifiers } from "./modifiers";
import type { Output } from "./output";
import type { Panels } from "./panels/panels";
import { getSharedStore, recordsUsage } from "./policy";
import { changeQuickSetting } from "./storage/quickSettings";
import { addRecentEmoji } from "./storage/recentEmoji";

/** What a key's command can act on. */
export interface Keyboard {
  readonly environment: Environment;
  readonly output: Output;
  readonly panels: Panels;
  readonly modifiers: Modifiers;
  readonly inputTarget: InputTarget;
}

export interface KeyPress {
  /** The key's output, after remaps, shift and gestures. */
  text: string;
  /** The touch's own timestamp. */
  time: number;
  /** A later repetition of a held key. */
  isRepeat: boolean;
}

const sendInput = (
  { modifiers, inputTarget }: Keyboard,
  command: EditCommand,
  keyEvent: KeyEvent | null,
  press: KeyPress,
): void => {
  const { ctrl, alt } = modifiers;
  modifiers.consumeCtrlAndAlt();
  if (command.type === "type" && isLetter(press.text)) modifiers.consumeShift();
  inputTarget.handleInput({ ...press, command, keyEvent, ctrl, alt });
};

/** `press.text` is the clip's id. */
const pasteClip = (keyboard: Keyboard, press: KeyPress): void => {
  const { environment, output, panels } = keyboard;
  const store = getSharedStore(environment.dependencies, environment.host);
  const clip = store === null ? null : readClip(store, press.text);
  if (clip === null) {
    output.notice = NOTICES.clipUnavailable;
    return panels.closePanel();
  }
  sendInput(keyboard, { type: "insertText" }, null, {
    ...press,
    text: clip.text,
  });
  // A notice may ask for a second tap on the same clip.
  if (output.notice === null) panels.closePanel();
};

const typeEmoji = (keyboard: Keyboard, press: KeyPress): void => {
  const { environment } = keyboard;
  sendInput(keyboard, { type: "type" }, null, press);
  if (recordsUsage(environment.host))
    addRecentEmoji(
      environment.dependencies,
      press.text,
      getEpochMs(environment),
    );
};

const changeSetting = (
  { environment, output, panels }: Keyboard,
  name: "layout" | "rowMode" | "heightPct" | "raw",
  value: string | number | boolean,
): void => {
  changeQuickSetting(environment, output, name, value);
  panels.refreshPanel();
};

export const runKeyAction = (
  keyboard: Keyboard,
  { command, keyEvent }: KeyAction,
  press: KeyPress,
): void => {
  const { modifiers, panels } = keyboard;
  const { settings } = keyboard.environment;
  switch (command.type) {
    case "none":
      return;
    case "edit":
      return sendInput(keyboard, command.edit, keyEvent, press);
    case "shift":
      return modifiers.cycleShift();
    case "ctrl":
      modifiers.ctrl = !modifiers.ctrl;
      return;
    case "alt":
      modifiers.alt = !modifiers.alt;
      return;
    case "pasteClip":
      return pasteClip(keyboard, press);
    case "typeEmoji":
      return typeEmoji(keyboard, press);
    case "togglePanel":
      return panels.togglePanel(command.panel);
    case "showCategory":
      return panels.showCategory(command.category);
    case "turnPage":
      return panels.turnPage(command.step);
    case "setLayout":
      return changeSetting(keyboard, "layout", command.layout);
    case "toggleRows": {
      const { min, max } = SETTING_DEFINITIONS.rowMode;
      return changeSetting(
        keyboard,
        "rowMode",
        settings.rowMode === min ? max : min,
      );
    }
    case "changeHeight":
      return changeSetting(
        keyboard,
        "heightPct",
        settings.heightPct + command.step * SETTING_DEFINITIONS.heightPct.step,
      );
    case "toggleRaw":
      return changeSetting(keyboard, "raw", !settings.raw);
    case "nextKeyboard":
    case "dismiss":
      keyboard.output.effects.push({ type: command.type });
  }
};
