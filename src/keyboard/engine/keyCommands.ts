import { NOTICES } from "@/keyboard/config/parameters/strings";
import type { EditCommand, KeyEvent } from "@/schema/editCommands";
import type { EditCommandName, KeyDefinition } from "@/schema/keyboardConfig";
import { isLetter } from "@/records/characters";
import { readClip } from "@/records/clips";
import { LIMITS } from "@/records/limits";

import {
  showBasePanel,
  showCategory,
  togglePanel,
  turnPage,
} from "./layout/panels";
import { getSharedStore, recordsUsage } from "./policy";
import { getEpochMs } from "./environment";
import type { KeyboardState } from "./state";
import { changeQuickSetting } from "./storage/quickSettings";
import { addRecentEmoji } from "./storage/recentEmoji";
import { consumeCtrlAndAlt, consumeShift, cycleShift } from "./touch/modifiers";

const TEXT_COMMANDS: Partial<Record<EditCommandName, EditCommand>> = {
  delete: {
    type: "text",
    operation: "delete",
    unit: "character",
    direction: "backward",
  },
  deleteForward: {
    type: "text",
    operation: "delete",
    unit: "character",
    direction: "forward",
  },
  deleteWord: {
    type: "text",
    operation: "delete",
    unit: "word",
    direction: "backward",
  },
  deleteLine: {
    type: "text",
    operation: "delete",
    unit: "lineEdge",
    direction: "backward",
  },
  left: {
    type: "text",
    operation: "move",
    unit: "character",
    direction: "backward",
  },
  right: {
    type: "text",
    operation: "move",
    unit: "character",
    direction: "forward",
  },
  up: { type: "text", operation: "move", unit: "line", direction: "backward" },
  down: { type: "text", operation: "move", unit: "line", direction: "forward" },
  wordLeft: {
    type: "text",
    operation: "move",
    unit: "word",
    direction: "backward",
  },
  wordRight: {
    type: "text",
    operation: "move",
    unit: "word",
    direction: "forward",
  },
  lineStart: {
    type: "text",
    operation: "move",
    unit: "lineEdge",
    direction: "backward",
  },
  lineEnd: {
    type: "text",
    operation: "move",
    unit: "lineEdge",
    direction: "forward",
  },
};

const sendInput = (
  state: KeyboardState,
  command: EditCommandName,
  text: string,
  keyEvent: KeyEvent | null = null,
  isRepeat = false,
): void => {
  const { modifiers } = state;
  const { ctrl, alt } = modifiers;
  const { time } = state.environment;
  consumeCtrlAndAlt(modifiers);
  if (command === "type" && isLetter(text)) consumeShift(modifiers);
  state.fieldTarget.handleInput({
    command: TEXT_COMMANDS[command] ?? ({ type: command } as EditCommand),
    text,
    keyEvent,
    ctrl,
    alt,
    time,
    isRepeat,
  });
  if (state.fieldTarget.hasAutomaticCapital() && modifiers.shift === "off")
    modifiers.shift = "shifted";
  state.fieldTarget.setAutomaticCapital(false);
};

const pasteClip = (state: KeyboardState, clipId: string): void => {
  const store = getSharedStore(
    state.environment.dependencies,
    state.environment.host,
  );
  const clip = store === null ? null : readClip(store, clipId);
  if (clip === null) state.output.notice = NOTICES.clipUnavailable;
  else sendInput(state, "insertText", clip.text);
  showBasePanel(state);
};

const typeEmoji = (state: KeyboardState, emoji: string): void => {
  sendInput(state, "type", emoji);
  if (recordsUsage(state.environment.host))
    addRecentEmoji(
      state.environment.dependencies,
      emoji,
      getEpochMs(state.environment),
    );
};

const changeSetting = (
  state: KeyboardState,
  name: "layout" | "rowMode" | "heightPct" | "raw",
  value: string | number | boolean,
): void => {
  changeQuickSetting(state.environment, state.output, name, value);
  state.layout = null;
};

/** `output` is the command's argument, after remaps, shift and gestures. */
export const runKeyCommand = (
  state: KeyboardState,
  key: KeyDefinition,
  output: string,
  isRepeat = false,
): void => {
  const { modifiers } = state;
  const { settings } = state.environment;
  switch (key.command) {
    case "none":
      return;
    case "shift":
      return cycleShift(modifiers);
    case "ctrl":
      modifiers.ctrl = !modifiers.ctrl;
      return;
    case "alt":
      modifiers.alt = !modifiers.alt;
      return;
    case "pasteClip":
      consumeCtrlAndAlt(modifiers);
      return pasteClip(state, output);
    case "typeEmoji":
      consumeCtrlAndAlt(modifiers);
      return typeEmoji(state, output);
    case "showLetters":
      return showBasePanel(state, "letters");
    case "toggleSymbols":
      return togglePanel(state, "symbols");
    case "toggleEmoji":
      return togglePanel(state, "emoji");
    case "toggleTools":
      return togglePanel(state, "tools");
    case "toggleClips":
      return togglePanel(state, "clips");
    case "showCategory":
      return showCategory(state, Number(output));
    case "previousPage":
      return turnPage(state, -1);
    case "nextPage":
      return turnPage(state, 1);
    case "setLayout":
      return changeSetting(state, "layout", output);
    case "toggleRows": {
      const { min, max } = LIMITS.rowMode;
      return changeSetting(
        state,
        "rowMode",
        settings.rowMode === min ? max : min,
      );
    }
    case "shorter":
      return changeSetting(
        state,
        "heightPct",
        settings.heightPct - LIMITS.heightPct.step,
      );
    case "taller":
      return changeSetting(
        state,
        "heightPct",
        settings.heightPct + LIMITS.heightPct.step,
      );
    case "toggleRaw":
      return changeSetting(state, "raw", !settings.raw);
    case "nextKeyboard":
    case "dismiss":
      state.output.effects.push({ type: key.command });
      return;
    default:
      return sendInput(state, key.command, output, key.keyEvent, isRepeat);
  }
};
