import { EDIT_NOTICES } from "@/keyboard/config/parameters/editNotices";
import { INDENT_TEXTS } from "@/keyboard/config/parameters/markdown";
import { COMMENT_MARKERS } from "@/keyboard/config/parameters/strings";
import { isLineBreak } from "@/records/characters";

import { collapseSelection } from "../field/collapse";
import type { TextContext } from "../field/context";
import { requireVisibleText } from "../field/cursor";
import type { Editor } from "../field/editor";
import { hasSelection } from "../field/field";
import { keepSelection } from "../field/keptSelection";
import { removeSelection } from "../field/removal";
import { insertAroundCursor } from "../field/replacements";
import { sendsOnLineBreak } from "../policy";
import type { EditAction, Precondition, PreviousEdit } from "./action";
import {
  planBackTab,
  planComment,
  planDuplicate,
  planMove,
  planTab,
} from "./lineCommands";
import { planCodeBlock, planRule, planTable } from "./markdown/blocks";
import { isEmptyItem, planContinuation } from "./markdown/continueLine";
import { planSelectionWrap } from "./markdown/emphasis";
import { planIndentation } from "./markdown/indentation";
import { planLink } from "./markdown/link";
import { needsEarlierItem } from "./markdown/lists";
import { planPairAtCursor } from "./markdown/pairAtCursor";
import {
  planHeading,
  planHeadingRemoval,
  planList,
  planQuote,
} from "./markdown/prefixes";
import type { Line } from "./markdownSyntax";
import { findPlaceholder, moveToNextStop } from "./nextStop";
import { applyPlan } from "./plans/applyPlan";
import { EMPTY_EXCERPT, type Excerpt, skipLinePrefix } from "./plans/excerpt";
import type { Plan } from "./plans/plan";
import { readExcerpt, type Scope } from "./plans/readExcerpt";
import { type StructureState, updateSpan } from "./structureState";
import { typeCharacter } from "./typing";

// Each command reads an excerpt, derives a plan from it with a pure function, and
// applies that plan.

type Planner = (excerpt: Excerpt) => Plan;

const needsNoLine = (): boolean => false;
const needsOneLine = (_: Line, earlierLines: Line[]): boolean =>
  earlierLines.length === 0;

const SELECTED_LINES: Scope = {
  needsLineBefore: needsNoLine,
  after: "nothing",
};
const LINE_ENDING: Scope = { needsLineBefore: needsNoLine, after: "lineBreak" };
const LINE_ABOVE: Scope = { needsLineBefore: needsOneLine, after: "nothing" };
const LINE_BELOW: Scope = { needsLineBefore: needsNoLine, after: "line" };
const ADJACENT_LINES: Scope = { needsLineBefore: needsOneLine, after: "line" };
const LINE_ABOVE_AND_ENDING: Scope = {
  needsLineBefore: needsOneLine,
  after: "lineBreak",
};
const EARLIER_ITEMS: Scope = {
  needsLineBefore: needsEarlierItem,
  after: "nothing",
};
const PARENT_OF_EMPTY_ITEM: Scope = {
  needsLineBefore: (line, earlierLines) =>
    isEmptyItem(line) && needsEarlierItem(line, earlierLines),
  after: "lineBreak",
};

const isBareCursor = (editor: Editor, state: StructureState): boolean =>
  !hasSelection(editor.field) && state.span === null && !state.isCyclingSpan;

/** Returns null to leave the precondition of `action` to the queue. */
export const getStructurePrecondition = (
  editor: Editor,
  state: StructureState,
  { command, shift }: EditAction,
): Precondition | null => {
  if (findPlaceholder(editor, command) !== "") return "host";
  // Only the first report shows whether the field gained focus with a selection.
  if (command.type !== "tab" || editor.field.lastReport === null) return null;
  return !shift && isBareCursor(editor, state) ? "nothing" : null;
};

/** Runs before every action, once its precondition holds. */
export const prepareAction = (
  editor: Editor,
  state: StructureState,
  previous: PreviousEdit,
  { command }: EditAction,
): void => {
  updateSpan(editor, state, previous, command);
  const placeholder = findPlaceholder(editor, command);
  if (placeholder !== "") keepSelection(editor, placeholder, false);
};

/** With a null `scope` nothing is read, and `planner` receives an empty excerpt. */
const runPlanner = (
  editor: Editor,
  state: StructureState,
  scope: Scope | null,
  planner: Planner,
): void => {
  const applyToExcerpt = (excerpt: Excerpt, origin: number): void => {
    const plan = planner(excerpt);
    applyPlan(editor, origin, excerpt.text, plan, () => {
      const text = plan.text.slice(plan.span.start, plan.span.end);
      state.span =
        text === "" ? null : { start: origin + plan.span.start, text };
    });
  };
  if (scope === null)
    return applyToExcerpt(EMPTY_EXCERPT, editor.field.position);
  const { span } = state;
  const range =
    span === null
      ? null
      : { start: span.start, end: span.start + span.text.length };
  readExcerpt(editor, range, scope, applyToExcerpt);
};

/** Returns whether no inline element can surround or touch the cursor. */
const isAtPlainLineEnd = ({ before, after }: TextContext): boolean =>
  (after === "" || isLineBreak(after)) &&
  ![..."*_`"].some((unit) => before.endsWith(unit));

/** Returns false, with a notice, if a line break would submit the field. */
const requireLineBreaks = ({
  environment: { host },
  output,
}: Editor): boolean => {
  const isRefused = sendsOnLineBreak(host) || host.fieldKind === "terminal";
  if (isRefused) output.notice = EDIT_NOTICES.noLineBreak;
  return !isRefused;
};

/** Runs the Markdown, line and Tab commands. */
export const runStructureCommand = (
  editor: Editor,
  state: StructureState,
  previous: PreviousEdit,
  next: PreviousEdit,
  { command, text, shift }: EditAction,
): void => {
  const { field } = editor;
  const { dependencies, settings } = editor.environment;
  const isBare = isBareCursor(editor, state);
  const indent = INDENT_TEXTS[settings.indent];
  // On iOS, reading a long paragraph would delay the next key.
  const inlineScope =
    isBare && isAtPlainLineEnd(field.context) ? null : SELECTED_LINES;

  const editLines = (scope: Scope, planner: Planner): void =>
    runPlanner(editor, state, scope, planner);
  /** For commands that are rare in an empty field, where the check takes a timeout. */
  const editVisibleLines = (scope: Scope, planner: Planner): void =>
    requireVisibleText(editor, () => editLines(scope, planner));
  /** For commands that also work in a field that reports no text. */
  const insertMarkup = (scope: Scope | null, planner: Planner): void => {
    if (field.isReadable || !isBareCursor(editor, state))
      return runPlanner(editor, state, scope, planner);
    const plan = planner(EMPTY_EXCERPT);
    insertAroundCursor(
      editor,
      plan.text.slice(0, plan.cursor),
      plan.text.slice(plan.cursor),
    );
  };

  switch (command.type) {
    case "wrap": {
      const planWrap = isBare ? planPairAtCursor : planSelectionWrap;
      return insertMarkup(inlineScope, (excerpt) =>
        planWrap(dependencies.graphemes, skipLinePrefix(excerpt), text),
      );
    }
    case "link":
      return insertMarkup(inlineScope, (excerpt) =>
        planLink(skipLinePrefix(excerpt)),
      );
    case "codeBlock":
      if (isBare && previous.isInCodeBlock && editor.stops.length > 0) {
        // The last stop follows the closing fence.
        editor.stops = editor.stops.slice(-1);
        next.isInCodeBlock = false;
        return moveToNextStop(editor);
      }
      next.isInCodeBlock = isBare;
      return insertMarkup(isBare ? LINE_ENDING : ADJACENT_LINES, planCodeBlock);
    case "rule":
      return collapseSelection(editor, true, () =>
        insertMarkup(LINE_ENDING, planRule),
      );
    case "table":
      return collapseSelection(editor, true, () =>
        insertMarkup(LINE_ABOVE_AND_ENDING, planTable),
      );
    case "continueLine":
      if (requireLineBreaks(editor))
        removeSelection(editor, () =>
          insertMarkup(PARENT_OF_EMPTY_ITEM, planContinuation),
        );
      return;
    case "nextStop":
      next.isInCodeBlock &&= editor.stops.length > 1;
      return moveToNextStop(editor);
    case "heading":
      return editLines(SELECTED_LINES, planHeading);
    case "removeHeading":
      return editLines(SELECTED_LINES, planHeadingRemoval);
    case "list":
      if (command.kind === "quote") return editLines(SELECTED_LINES, planQuote);
      return editLines(EARLIER_ITEMS, (excerpt) =>
        planList(excerpt, command.kind),
      );
    case "indent":
    case "outdent":
      return editLines(EARLIER_ITEMS, (excerpt) =>
        planIndentation(excerpt, command.type === "indent"),
      );
    case "tab":
    case "backTab":
      if (shift || command.type === "backTab")
        return editLines(SELECTED_LINES, (excerpt) =>
          planBackTab(excerpt, indent),
        );
      if (isBare) return typeCharacter(editor, previous, next, indent, null);
      return editLines(SELECTED_LINES, (excerpt) => planTab(excerpt, indent));
    case "comment":
      return editVisibleLines(SELECTED_LINES, (excerpt) =>
        planComment(excerpt, COMMENT_MARKERS[settings.commentStyle]),
      );
    case "duplicateLine":
      if (requireLineBreaks(editor))
        editVisibleLines(LINE_ENDING, planDuplicate);
      return;
    case "moveLine": {
      const isUpward = command.direction === "backward";
      return editVisibleLines(isUpward ? LINE_ABOVE : LINE_BELOW, (excerpt) =>
        planMove(excerpt, isUpward),
      );
    }
  }
};
