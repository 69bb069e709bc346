import type { FieldText } from "@/keyboard/view/fieldText";
import { alignToCodePoint } from "@/records/characters";

import { intlGraphemes } from "../standIns/graphemes";
import { DEFAULT_EDITOR_OPTIONS, type EditorOptions } from "./editorOptions";

/** Text that a call by the keyboard removed from the field. */
export interface Removal {
  text: string;
  isSelection: boolean;
  /** What the `erase` effect named, or null if the call named nothing. */
  expectedText: string | null;
}

/** `notation` marks the cursor with ‸ or a selection with «…». */
export const parseNotation = (notation: string): FieldText => {
  const match =
    /^([^‸]*)‸()(.*)$/s.exec(notation) ??
    /^([^«]*)«(.*)»([^»]*)$/s.exec(notation);
  const [before, selected, after] = match?.slice(1) ?? [notation, "", ""];
  return { before, selected, after };
};

export const isSameText = (first: FieldText, second: FieldText) =>
  first.before === second.before &&
  first.selected === second.selected &&
  first.after === second.after;

const groupDigits = (text: string) =>
  text.replace(/\D/g, "").replace(/\d{4}(?=\d)/g, "$& ");

/** The focused field inside the host app, with the app's own rules for it. */
export class SimulatedField implements FieldText {
  before = "";
  selected = "";
  after = "";
  /** The selection's anchor is at its end. */
  isSelectionBackward = false;
  readonly options: EditorOptions;
  /** If true, a removal throws unless it removes the text that it names. */
  isStrict = true;
  readonly removals: Removal[] = [];
  /** The value at each Return action. */
  readonly submittedValues: string[] = [];
  /** The last value of each field that has lost the focus. */
  readonly previousValues: string[] = [];
  /** Key events by name, such as `ctrl+c`. */
  readonly receivedKeys: string[] = [];

  constructor(options: Partial<EditorOptions> = {}) {
    this.options = { ...DEFAULT_EDITOR_OPTIONS, ...options };
  }

  get value() {
    return this.before + this.selected + this.after;
  }

  get selectionStart() {
    return this.before.length;
  }

  get selectionEnd() {
    return this.before.length + this.selected.length;
  }

  getSnapshot(): FieldText {
    const { before, selected, after } = this;
    return { before, selected, after };
  }

  /** Returns the text in the notation of `parseNotation`. */
  getText() {
    const selection = this.selected === "" ? "‸" : `«${this.selected}»`;
    return this.before + selection + this.after;
  }

  setText(notation: string) {
    Object.assign(this, parseNotation(notation));
  }

  /** Becomes another field, which holds `text`. */
  moveFocus(text: FieldText) {
    this.previousValues.push(this.value);
    Object.assign(this, text);
  }

  /** Returns how many UTF-16 units may replace the selection. */
  getCapacity() {
    const maxLength = this.options.maxLength ?? Infinity;
    return Math.max(0, maxLength - this.before.length - this.after.length);
  }

  /** Replaces the selection with as much of `text` as the field accepts. */
  insertText(text: string) {
    const { acceptsOnly, isSingleLine } = this.options;
    let accepted = isSingleLine ? text.replace(/\r\n|[\r\n]/g, " ") : text;
    if (acceptsOnly !== null) {
      accepted = Array.from(accepted)
        .filter((character) => acceptsOnly.includes(character))
        .join("");
    }
    const length = Math.min(accepted.length, this.getCapacity());
    this.removeSelection();
    this.before += accepted.slice(0, alignToCodePoint(accepted, length));
  }

  removeSelection() {
    if (this.selected === "") return;
    this.removals.push({
      text: this.selected,
      isSelection: true,
      expectedText: null,
    });
    this.selected = "";
  }

  /** Removes `unitCount` UTF-16 units before the selection, which stays. */
  removeBefore(unitCount: number, expectedText: string | null = null) {
    const start = this.alignIndex(this.before.length - unitCount);
    const text = this.before.slice(start);
    this.before = this.before.slice(0, start);
    this.removals.push({ text, isSelection: false, expectedText });
    if (this.isStrict && expectedText !== null && text !== expectedText) {
      throw new Error(
        `Erased ${JSON.stringify(text)} instead of ${JSON.stringify(expectedText)}`,
      );
    }
  }

  /** Removes `unitCount` UTF-16 units after the selection, which stays. */
  removeAfter(unitCount: number) {
    const text = this.after.slice(0, alignToCodePoint(this.after, unitCount));
    this.after = this.after.slice(text.length);
    this.removals.push({ text, isSelection: false, expectedText: null });
  }

  /** Removes the selection, or else the grapheme before the cursor. */
  deleteBackward(expectedText: string | null = null) {
    if (this.selected !== "") this.removeSelection();
    else
      this.removeBefore(
        intlGraphemes.getLast(this.before).length,
        expectedText,
      );
  }

  setSelection(anchor: number, focus = anchor) {
    const { value } = this;
    const startIndex = this.alignIndex(Math.min(anchor, focus));
    const endIndex = this.alignIndex(Math.max(anchor, focus));
    this.isSelectionBackward = focus < anchor;
    this.before = value.slice(0, startIndex);
    this.selected = value.slice(startIndex, endIndex);
    this.after = value.slice(endIndex);
  }

  /** Like a real field, it never leaves the cursor inside a CRLF. */
  moveCursor(offset: number, origin = this.selectionStart) {
    const index = origin + offset;
    const splitsLineBreak =
      index > 0 && this.value.startsWith("\r\n", index - 1);
    this.setSelection(splitsLineBreak ? index + Math.sign(offset) : index);
  }

  performAction() {
    this.submittedValues.push(this.value);
    if (this.options.clearsOnSend) this.setText("‸");
  }

  /** Runs the app's formatter. Returns whether it changed anything. */
  applyFormat() {
    if (!this.options.groupsDigits) return false;
    const formatted = groupDigits(this.value);
    if (formatted === this.value) return false;
    this.before = groupDigits(this.before);
    this.selected = "";
    this.after = formatted.slice(this.before.length);
    return true;
  }

  shouldAdvanceFocus() {
    const { advancesFocus, maxLength } = this.options;
    return advancesFocus && this.value.length === maxLength;
  }

  /** Native strings cannot hold half of a surrogate pair. */
  private alignIndex(index: number) {
    const text = index < this.before.length ? this.before : this.value;
    return alignToCodePoint(text, Math.max(0, index));
  }
}
