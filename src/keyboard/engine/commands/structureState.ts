import type { EditCommand } from "@/schema/editCommands";

import type { Editor } from "../field/editor";
import { hasSelection } from "../field/field";
import type { PreviousEdit } from "./action";
import { createCycle } from "./caseCycle";

/** The text that was selected when a run of commands began, as they have left it. */
interface Span {
  /** A value of `Field.position`. The span ends at or before the cursor. */
  readonly start: number;
  readonly text: string;
}

/** What the Markdown, line, Tab and case commands keep between key presses. */
export interface StructureState {
  span: Span | null;
  /** The last command was the case key, on a selection or on `span`. */
  isCyclingSpan: boolean;
}

export const createStructureState = (): StructureState => ({
  span: null,
  isCyclingSpan: false,
});

const reusesSpan = (command: EditCommand): boolean => {
  switch (command.type) {
    case "wrap":
    case "codeBlock":
    case "link":
    case "heading":
    case "removeHeading":
    case "list":
    case "indent":
    case "outdent":
    case "tab":
    case "backTab":
    case "comment":
    case "duplicateLine":
    case "moveLine":
    case "cycleCase":
      return true;
    default:
      return false;
  }
};

/** Keeps the span for `command` or ends it. The case key receives it as its cycle. */
export const updateSpan = (
  { environment, field }: Editor,
  state: StructureState,
  previous: PreviousEdit,
  command: EditCommand,
): void => {
  const cycle = previous.caseCycle;
  if (state.isCyclingSpan && cycle !== null)
    state.span = { start: cycle.start, text: cycle.forms[cycle.index].text };
  if (hasSelection(field) || !reusesSpan(command)) state.span = null;
  const isCaseKey = command.type === "cycleCase";
  state.isCyclingSpan =
    isCaseKey && (hasSelection(field) || state.span !== null);
  if (!isCaseKey || state.span === null || cycle !== null) return;

  const { start, text } = state.span;
  const { before } = field.context;
  const cursorIndex = field.position - start;
  const preceding = before.slice(0, Math.max(0, before.length - cursorIndex));
  previous.caseCycle = createCycle(
    environment.language,
    start,
    preceding,
    text,
    cursorIndex,
  );
};
