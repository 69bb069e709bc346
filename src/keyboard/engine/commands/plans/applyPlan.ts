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
  const insertAtPosition = (
    position: number,
    inserted: string,
    onInserted: () => void,
  ): void => {
    if (inserted === "") return onInserted();
    const insert = plan.copiesLines ? insertVerifiedText : insertWholeText;
    moveToPosition(editor, position, () =>
      runAfterReport(editor, () => insert(editor, inserted, onInserted)),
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
      if (crossed === plan.text.slice(start, end)) onComplete();
      else abortCommand(editor, "mismatch");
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
  applyFrom(0, origin);
};
