import { EDIT_NOTICES } from "@/keyboard/config/parameters/editNotices";

import { moveCursor } from "../field/cursor";
import type { Editor } from "../field/editor";
import { runAfterReport } from "../field/batches";
import { eraseSelection, insertText } from "../field/edits";
import { hasSelection } from "../field/field";
import { createLineScanner } from "../field/scanners";
import { moveAcross } from "../field/traversal";
import { sendsOnLineBreak } from "../policy";
import { countIndent } from "./lines";
import { getNextListMarker } from "./markdownSyntax";

/** Breaks the line and repeats its indentation and list marker. */
export const continueLine = (editor: Editor): void => {
  const { host } = editor.environment;
  if (sendsOnLineBreak(host) || host.fieldKind === "terminal") {
    editor.output.notice = EDIT_NOTICES.noLineBreak;
    return;
  }
  if (!editor.field.isReadable) return insertText(editor, "\n");
  if (hasSelection(editor.field)) eraseSelection(editor);
  moveAcross(editor, createLineScanner("backward"), (line) => {
    const indent = line.slice(0, countIndent(line));
    const marker = getNextListMarker(line.slice(indent.length));
    moveCursor(editor, line.length, () =>
      runAfterReport(editor, () => insertText(editor, `\n${indent}${marker}`)),
    );
  });
};
