import { EDITING } from "@/keyboard/config/parameters/editing";
import { takeGraphemes } from "@/records/graphemeCount";

import { recordsHistory } from "../policy";
import { matchesContext } from "./context";
import type { Checkpoint, Editor } from "./editor";
import { getPrecedingText } from "./edits";
import { beginStep, recordReplacement } from "./history";
import { getSelectedContext } from "./keptSelection";
import { findAddedText, readPrecedingText } from "./replacements";
import { countGraphemes } from "./scanners";
import { getCompleteSelection } from "./selection";

// A field that rejects part of an edit contradicts the model, which clears the
// history. A checkpoint lets Undo derive that step from the text itself.

/** Call it before `insertedUnits` replace the selection, or `erased` before the cursor. */
export const saveCheckpoint = (
  editor: Editor,
  erased: string,
  insertedUnits: number,
): void => {
  const { environment, field } = editor;
  const selected = getCompleteSelection(editor);
  editor.checkpoint =
    selected === null || !recordsHistory(environment.host)
      ? null
      : {
          context: { ...getSelectedContext(field), selected: "" },
          selected,
          erased,
          insertedUnits: Math.min(insertedUnits, EDITING.maxKeptUnits),
          isConfirmed: field.confirmation === "host",
        };
};

/**
 * Returns what the erase took from a full iOS field, which had dropped any number of
 * the last typed characters and then dropped the insertion. Otherwise returns "".
 */
const findLostText = (
  { environment, field }: Editor,
  { context, erased }: Checkpoint,
): string => {
  const { graphemes } = environment.dependencies;
  const count = countGraphemes(graphemes, erased);
  const { before } = context;
  for (let end = before.length - erased.length; end > 0; end -= 1) {
    const remainder = { ...context, before: before.slice(0, end) };
    if (matchesContext(remainder, field.context))
      return takeGraphemes(graphemes, before.slice(end), count).join("");
  }
  return "";
};

/** Records how the text differs from `checkpoint`, if that is certain, as an undo step. */
export const recordStepSince = (
  editor: Editor,
  checkpoint: Checkpoint,
  onComplete: () => void,
): void => {
  const { field } = editor;
  const { context, selected, erased, insertedUnits } = checkpoint;
  const recordStep = (
    before: string,
    removed: string,
    inserted: string,
  ): void => {
    const start = field.position - inserted.length;
    const preceding = getPrecedingText(before);
    if (removed !== inserted) {
      const replacement = { start, preceding, removed, inserted };
      beginStep(editor.history, start + removed.length);
      recordReplacement(editor.history, replacement, true);
    }
    onComplete();
  };
  // Unconfirmed text can match at a wrong position, so it justifies no erase.
  if (!checkpoint.isConfirmed)
    return recordStep("", findLostText(editor, checkpoint), "");

  const before = context.before.slice(0, context.before.length - erased.length);
  readPrecedingText(editor, insertedUnits + EDITING.minWindowUnits, () => {
    const known = { ...context, before };
    const added = findAddedText(known, field.context, insertedUnits);
    if (added === null) onComplete();
    else recordStep(before, erased + selected, added);
  });
};
