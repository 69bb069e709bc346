import { MACROS } from "@/keyboard/config/parameters/macros";
import { readMacroParts } from "@/records/macros";

import type { Editor } from "../field/editor";
import {
  findMacro,
  lookUpTrigger,
  type MacroIndex,
  type MacroMatch,
} from "../macros/triggers";
import { expandsMacros } from "../policy";
import type { EditAction, PreviousEdit } from "./action";
import { requestPaste } from "./clipboard";
import {
  canRewriteText,
  expandMacro,
  prepareMacro,
  usesClipboard,
} from "./macros";

/** Returns the macro that `action` fires or picks, if any. */
export const findActionMacro = (
  editor: Editor,
  macros: MacroIndex,
  previous: PreviousEdit,
  { command, text }: EditAction,
): MacroMatch | null => {
  const { dependencies, host, language, settings } = editor.environment;
  if (!expandsMacros(host, settings)) return null;
  if (command.type === "insertMacro")
    return lookUpTrigger(macros, language, text);
  if (command.type !== "type" || !canRewriteText(editor)) return null;
  return findMacro(
    macros,
    language,
    dependencies.graphemes,
    editor.field.context.before,
    previous.typedUnits,
    previous.followsExpansion,
    text,
  );
};

/** Requests the clipboard if `action` needs it. Returns true until it is settled. */
export const waitForClipboard = (
  editor: Editor,
  macros: MacroIndex,
  previous: PreviousEdit,
  action: EditAction,
): boolean => {
  const { environment, output } = editor;
  const read = previous.clipboardRead;
  if (read !== null) {
    if (read.deadline !== null && environment.time >= read.deadline)
      read.deadline = null;
    return read.deadline !== null;
  }
  const match = findActionMacro(editor, macros, previous, action);
  if (match === null || !environment.host.hasFullAccess) return false;
  if (!usesClipboard(readMacroParts(match.macro) ?? [])) return false;
  requestPaste(environment, output, "macro");
  previous.clipboardRead = {
    deadline: environment.time + MACROS.clipboardTimeoutMs,
    text: null,
  };
  return true;
};

/** Drops `text` if no action waits for it any longer. */
export const receiveClipboard = (
  previous: PreviousEdit,
  text: string | null,
): void => {
  if (previous.clipboardRead !== null)
    previous.clipboardRead = { deadline: null, text };
};

export const insertMacro = (
  editor: Editor,
  macros: MacroIndex,
  previous: PreviousEdit,
  action: EditAction,
): void => {
  const match = findActionMacro(editor, macros, previous, action);
  if (match === null) return;
  const prepared = prepareMacro(editor, match, previous.clipboardRead);
  if (prepared !== null) expandMacro(editor, prepared, "");
};
