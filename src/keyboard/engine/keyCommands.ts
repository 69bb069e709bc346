import { BLUEPRINT } from "@/keyboard/blueprint/blueprint";
import type {
  EditCommand,
  KeyDefinition,
  KeyEvent,
} from "@/keyboard/blueprint/types";
import { isLetter } from "@/records/characters";
import { readClip } from "@/records/clips";
import { LIMITS } from "@/records/limits";

import {
  showBasePanel,
  showCategory,
  togglePanel,
  turnPage,
} from "./board/panels";
import { createAction } from "./commands/action";
import { requestPaste } from "./commands/clipboard";
import { enqueueAction } from "./commands/queue";
import { getSharedStore, isTerminal, recordsUsage } from "./policy";
import { getEpochMs, type KeyboardState } from "./state";
import { changeQuickSetting } from "./storage/quickSettings";
import { addRecentEmoji } from "./storage/recentEmoji";
import { consumeCtrlAndAlt, consumeShift, cycleShift } from "./touch/modifiers";

const getCharacterKeyEvent = (character: string): KeyEvent | null => {
  const isPrintableAscii =
    character.length === 1 && character >= " " && character <= "~";
  if (!isPrintableAscii) return null;
  return {
    key: character === " " ? "space" : character,
    ctrl: false,
    alt: false,
  };
};

/** Returns the key event that replaces the key's own command, if any. */
const getKeyEvent = (
  state: KeyboardState,
  key: KeyDefinition,
  output: string,
): KeyEvent | null => {
  const { ctrl, alt } = state.modifiers;
  if (!state.host.acceptsKeyEvents) return null;
  if (ctrl || alt) {
    const event =
      key.command === "type" ? getCharacterKeyEvent(output) : key.keyEvent;
    return event === null
      ? null
      : { key: event.key, ctrl: ctrl || event.ctrl, alt: alt || event.alt };
  }
  // `deleteBackward` sends the terminal's delete key unless it reverts a macro.
  if (isTerminal(state.host))
    return key.command === "delete" ? null : key.keyEvent;
  const needsCursorEvent = key.behavior === "repeat" && !state.field.isReadable;
  return key.command === "sendKey" || needsCursorEvent ? key.keyEvent : null;
};

const runEditCommand = (
  state: KeyboardState,
  command: EditCommand,
  output: string,
  keyEvent: KeyEvent | null,
  isRepeat: boolean,
): void => {
  const { modifiers, time } = state;
  consumeCtrlAndAlt(modifiers);
  if (command === "type" && isLetter(output)) consumeShift(modifiers);
  if (keyEvent === null) {
    enqueueAction(state, { ...createAction(command, time, output), isRepeat });
  } else {
    const { key, ctrl, alt } = keyEvent;
    enqueueAction(state, { ...createAction("sendKey", time, key), ctrl, alt });
  }
};

const pasteClip = (state: KeyboardState, clipId: string): void => {
  const store = getSharedStore(state.dependencies, state.host);
  const clip = store === null ? null : readClip(store, clipId);
  if (clip === null) state.notice = BLUEPRINT.notices.clipUnavailable;
  else enqueueAction(state, createAction("insertText", state.time, clip.text));
  showBasePanel(state);
};

const typeEmoji = (state: KeyboardState, emoji: string): void => {
  enqueueAction(state, createAction("type", state.time, emoji));
  if (recordsUsage(state.host))
    addRecentEmoji(state.dependencies, emoji, getEpochMs(state));
};

/** `output` is the command's argument, after remaps, shift and gestures. */
export const runKeyCommand = (
  state: KeyboardState,
  key: KeyDefinition,
  output: string,
  isRepeat = false,
): void => {
  const { modifiers } = state;
  const { settings } = state.records;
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
    case "paste":
      consumeCtrlAndAlt(modifiers);
      return requestPaste(state);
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
      return changeQuickSetting(state, "layout", output);
    case "toggleRows": {
      const { min, max } = LIMITS.rowMode;
      return changeQuickSetting(
        state,
        "rowMode",
        settings.rowMode === min ? max : min,
      );
    }
    case "shorter":
      return changeQuickSetting(
        state,
        "heightPct",
        settings.heightPct - LIMITS.heightPct.step,
      );
    case "taller":
      return changeQuickSetting(
        state,
        "heightPct",
        settings.heightPct + LIMITS.heightPct.step,
      );
    case "toggleRaw":
      return changeQuickSetting(state, "raw", !settings.raw);
    case "nextKeyboard":
    case "dismiss":
      state.effects.push({ type: key.command });
      return;
    default:
      return runEditCommand(
        state,
        key.command,
        output,
        getKeyEvent(state, key, output),
        isRepeat,
      );
  }
};
