import { EDIT_NOTICES } from "@/keyboard/config/parameters/editNotices";

import { abortCommand, runAfterReport } from "../../field/batches";
import type { Editor } from "../../field/editor";
import { eraseText } from "../../field/edits";
import { insertVerifiedText, insertWholeText } from "../../field/replacements";
import { addStops } from "../../field/stops";
import { moveToPosition } from "../../field/traversal";
import type { Plan } from "./plan";

/**
 * Applies `plan` to `text`, which starts at position `origin`. The text between the
 * edits is crossed and never retyped, and nothing is erased until the host has
 * confirmed every insertion before it. So a field that rejects one loses nothing.
 */
export const applyPlan = (
  editor: Editor,
  origin: number,
  text: string,
  plan: Plan,
  onComplete: () => void,
): void => {
  // The first edit carries the later insertions, to prove that the field takes them all.
  let laterText = plan.isDivisible
    ? ""
    : plan.edits
        .slice(1)
        .map(({ inserted }) => inserted)
        .join("");

  const insertAtPosition = (
    position: number,
    inserted: string,
    onInserted: () => void,
  ): void => {
    if (inserted + laterText === "") return onInserted();
    const probe = laterText;
    laterText = "";
    const insert =
      plan.copiesLines || probe !== "" ? insertVerifiedText : insertWholeText;
    moveToPosition(editor, position, () =>
      runAfterReport(editor, () =>
        insert(editor, inserted + probe, () =>
          eraseText(editor, probe, onInserted),
        ),
      ),
    );
  };

  const placeCursor = (): void => {
    const stops = plan.stops.map((stop) => ({
      ...stop,
      position: origin + stop.position,
    }));
    editor.stops = addStops(editor.stops, stops);
    const start = Math.min(editor.field.position - origin, plan.cursor);
    const end = Math.max(editor.field.position - origin, plan.cursor);
    moveToPosition(editor, origin + plan.cursor, (crossed) => {
      if (crossed !== plan.text.slice(start, end))
        return abortCommand(editor, "mismatch");
      editor.mismatchNotice = null;
      onComplete();
    });
  };

  /** `offset` turns an index into `text` into a position, after the earlier edits. */
  const applyFrom = (editIndex: number, offset: number): void => {
    if (editIndex === plan.edits.length) return placeCursor();
    const { start, end, inserted } = plan.edits[editIndex];
    insertAtPosition(offset + start, inserted, () =>
      moveToPosition(editor, offset + inserted.length + end, () =>
        eraseText(editor, text.slice(start, end), () =>
          applyFrom(editIndex + 1, offset + inserted.length - (end - start)),
        ),
      ),
    );
  };

  if (plan.notice !== null) editor.output.notice = plan.notice;
  // An editor that hides its text contradicts every edit, even one that it took.
  if (editor.field.hasReportedText)
    editor.mismatchNotice = EDIT_NOTICES.rejectedEdit;
  applyFrom(0, origin);
};
