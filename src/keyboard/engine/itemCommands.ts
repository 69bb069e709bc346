import { NOTICES } from "@/keyboard/config/parameters/strings";
import { readClip } from "@/records/clips";
import type { ItemOperation } from "@/schema/commands";
import type { EditCommand } from "@/schema/editCommands";

import { getEpochMs } from "./environment";
import { type Keyboard, type KeyPress, sendInput } from "./keyboard";
import { getSharedStore, recordsUsage } from "./policy";
import { deleteClip, setClipPinned } from "./storage/clipActions";
import { addRecentEmoji } from "./storage/recentEmoji";

// Items go to the field, also while the keys type into a search query.

const insertItem = (
  keyboard: Keyboard,
  command: EditCommand,
  press: KeyPress,
): void => {
  sendInput(keyboard, keyboard.fieldTarget, command, null, press);
  // A notice may ask for a second tap on the same item.
  if (keyboard.output.notice === null) keyboard.panels.closePanel();
};

const pasteClip = (keyboard: Keyboard, press: KeyPress): void => {
  const { environment, output, panels } = keyboard;
  const store = getSharedStore(environment.dependencies, environment.host);
  const clip = store === null ? null : readClip(store, press.text);
  if (clip !== null)
    return insertItem(
      keyboard,
      { type: "insertText" },
      { ...press, text: clip.text },
    );
  output.notice = NOTICES.clipUnavailable;
  panels.closePanel();
};

const typeEmoji = (keyboard: Keyboard, press: KeyPress): void => {
  const { environment, fieldTarget, panels } = keyboard;
  sendInput(keyboard, fieldTarget, { type: "type" }, null, press);
  if (recordsUsage(environment.host))
    addRecentEmoji(
      environment.dependencies,
      press.text,
      getEpochMs(environment),
    );
  if (panels.getConfig().hasQuery) panels.closePanel();
};

/** `press.text` is an emoji, a trigger, or the id of a clip or a language. */
export const runItemOperation = (
  keyboard: Keyboard,
  operation: ItemOperation,
  press: KeyPress,
): void => {
  const { environment, languages, output, panels } = keyboard;
  switch (operation) {
    case "typeEmoji":
      return typeEmoji(keyboard, press);
    case "insertMacro":
      return insertItem(keyboard, { type: "insertMacro" }, press);
    case "pasteClip":
      return pasteClip(keyboard, press);
    case "pinClip":
    case "unpinClip":
      setClipPinned(environment, output, press.text, operation === "pinClip");
      return panels.reloadItems();
    case "deleteClip":
      deleteClip(environment, output, press.text);
      return panels.reloadItems();
    case "selectLanguage":
      languages.selectLanguage(press.text);
      return panels.showPanel("letters");
    case "removeLanguage":
      languages.removeLanguage(press.text);
      return panels.reloadItems();
  }
};
