import { BLUEPRINT } from "@/keyboard/blueprint/blueprint";
import { isWhitespace } from "@/records/characters";

import { isAtLineStart } from "../field/context";
import { eraseText, insertText, moveCursor } from "../field/edits";
import { runAfterReport } from "../field/field";
import { requireCompleteSelection } from "../field/selection";
import type { KeyboardState } from "../state";
import { countLeading, isBlank, splitLines } from "./lines";
import { moveToLineEdge } from "./movement";

const { markdown } = BLUEPRINT;

/** A change at the start of a line. */
interface PrefixEdit {
  removedUnits: number;
  inserted: string;
}

type PrefixRule = (line: string, isSelected: boolean) => PrefixEdit;

const NO_EDIT: PrefixEdit = { removedUnits: 0, inserted: "" };

/** Blank lines get a marker only when the cursor is on them. */
const addMarker = (
  line: string,
  isSelected: boolean,
  marker: string,
): PrefixEdit =>
  isSelected && isBlank(line) ? NO_EDIT : { removedUnits: 0, inserted: marker };

export const addHeading: PrefixRule = (line, isSelected) => {
  const { headingMarker, maxHeadingLevel } = markdown;
  const level = countLeading(line, (unit) => unit === headingMarker);
  const isHeading =
    level > 0 && (level === line.length || isWhitespace(line[level]));
  if (!isHeading) return addMarker(line, isSelected, `${headingMarker} `);
  return level < maxHeadingLevel
    ? addMarker(line, isSelected, headingMarker)
    : NO_EDIT;
};

export const addListMarker: PrefixRule = (line, isSelected) =>
  line.startsWith(markdown.listMarker, countLeading(line, isWhitespace))
    ? NO_EDIT
    : addMarker(line, isSelected, markdown.listMarker);

export const addIndent: PrefixRule = (line, isSelected) =>
  addMarker(line, isSelected, markdown.indent);

export const addTab: PrefixRule = () => ({ removedUnits: 0, inserted: "\t" });

export const removeIndent: PrefixRule = (line) => {
  const spaceCount = countLeading(line, (unit) => unit === " ");
  const removedUnits = line.startsWith("\t")
    ? 1
    : Math.min(spaceCount, markdown.indent.length);
  return { removedUnits, inserted: "" };
};

/**
 * Rewrites `text`, which runs from the cursor at a line start to the former
 * cursor or selection end; `following` is the text known to come after it. The
 * last line is retyped only as far as its prefix.
 */
const rewriteLines = (
  state: KeyboardState,
  text: string,
  following: string,
  getEdit: (line: string) => PrefixEdit,
): void => {
  const lines = splitLines(text);
  const lastLine = lines.pop() ?? "";
  const wholeLastLine = splitLines(lastLine + following)[0];
  const lastEdit = getEdit(wholeLastLine);
  const applyEdit = (line: string): string => {
    const edit = getEdit(line);
    return edit.inserted + line.slice(edit.removedUnits);
  };
  const removed =
    lines.join("") + wholeLastLine.slice(0, lastEdit.removedUnits);
  const inserted = lines.map(applyEdit).join("") + lastEdit.inserted;

  moveCursor(state, removed.length);
  if (inserted !== removed) {
    eraseText(state, removed);
    insertText(state, inserted);
  }
  moveCursor(state, Math.max(0, lastLine.length - lastEdit.removedUnits));
};

/** Applies `rule` to the cursor's line, or to each selected line. */
export const editLinePrefixes = (
  state: KeyboardState,
  rule: PrefixRule,
): void =>
  runAfterReport(state.field, () => {
    const selected = requireCompleteSelection(state);
    if (selected === null) return;
    const following = state.field.context.after;
    moveToLineEdge(state, "left", (head) => {
      if (isAtLineStart(state.field.context)) {
        rewriteLines(state, head + selected, following, (line) =>
          rule(line, selected !== ""),
        );
      } else {
        moveCursor(state, head.length + selected.length);
        state.notice = BLUEPRINT.notices.unreadableLine;
      }
    });
  });
