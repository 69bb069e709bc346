import { EMPTY_FIELD_TEXT } from "@/keyboard/view/fieldText";

import { type FieldChange, PlatformEditor } from "./editorModel";
import { applyKeyEvent, type KeyEvent } from "./keyEvents";

/**
 * Android's input connection. Calls are one-way and arrive in order, except
 * that the app handles key events later, so edits and reads can overtake them.
 * A restart replaces the connection, and drops the calls on the old one.
 */
export class AndroidConnection extends PlatformEditor {
  /** The number of the keyboard's latest connection, counted from 1. */
  latestConnection = 0;
  /** The connection that the next calls are made on. */
  callerConnection = 0;
  /** False from a restart until the keyboard has received its new connection. */
  private isLatestActive = false;
  private batchDepth = 0;
  private announcedSelection = { start: 0, end: 0 };

  get isTerminal() {
    return this.environment.getTraits().fieldKind === "terminal";
  }

  connectKeyboard() {
    this.latestConnection += 1;
    this.callerConnection = this.latestConnection;
    this.isLatestActive = true;
    this.batchDepth = 0;
    this.announcedSelection = this.getSelection();
  }

  announceChange(change: FieldChange) {
    if (change === "selection") this.announceSelection();
    else
      this.restartInput(
        change === "text" || this.field.options.restartsOnFocusMove,
      );
  }

  /** A terminal has no positions. */
  getSelection() {
    return this.isTerminal
      ? { start: -1, end: -1 }
      : { start: this.field.selectionStart, end: this.field.selectionEnd };
  }

  beginBatchEdit() {
    this.sendCall(() => (this.batchDepth += 1));
  }

  endBatchEdit() {
    this.sendCall(() => (this.batchDepth -= 1));
  }

  /** A positive `newCursorPosition` counts from the text's end minus one. */
  commitText(text: string, newCursorPosition = 1) {
    const { field } = this;
    if (text === "\n" && field.options.isChromium) {
      this.sendKey({ key: "enter" });
      return;
    }
    this.sendCall(() => {
      const start = field.selectionStart;
      field.insertText(text);
      if (newCursorPosition <= 0) field.moveCursor(newCursorPosition, start);
      else if (newCursorPosition > 1) field.moveCursor(newCursorPosition - 1);
    });
  }

  /** `expectedText` is only for the field's record of removals. */
  deleteSurroundingText(
    beforeLength: number,
    afterLength: number,
    expectedText: string | null = null,
  ) {
    this.sendCall(() => {
      if (beforeLength > 0) this.field.removeBefore(beforeLength, expectedText);
      if (afterLength > 0) this.field.removeAfter(afterLength);
    });
  }

  /** A range outside the text is ignored. */
  setSelection(anchor: number, focus: number) {
    const { field } = this;
    const isInText = (index: number) =>
      index >= 0 && index <= field.value.length;
    if (anchor !== focus && !field.options.acceptsSelection) return;
    this.sendCall(() => {
      if (isInText(anchor) && isInText(focus))
        field.setSelection(anchor, focus);
    });
  }

  sendKey(event: KeyEvent) {
    const { field, scheduler, getTraits } = this.environment;
    const applyKey = () => applyKeyEvent(field, getTraits(), event);
    // Chromium handles key events itself, in order with the other calls.
    if (field.options.isChromium) {
      this.sendCall(applyKey);
      return;
    }
    const { delayMs, keyDelayMs } = field.options;
    // A terminal handles a key on the thread that answers calls, one turn later.
    const keyLagMs =
      getTraits().fieldKind === "terminal"
        ? Math.min(keyDelayMs, delayMs)
        : keyDelayMs;
    this.sendCall(() =>
      scheduler.scheduleTask(scheduler.time + keyLagMs, () =>
        this.applyInApp(applyKey),
      ),
    );
  }

  performEditorAction() {
    this.sendCall(() => this.field.performAction());
  }

  /**
   * Runs `read`, which may use the getters below, once the app has received the
   * earlier calls. The field can change again before `onResult` runs.
   */
  readInBackground<Result>(
    read: () => Result,
    onResult: (result: Result) => void,
  ) {
    this.toApp.sendMessage(() => {
      const result = read();
      this.toKeyboard.sendMessage(() => onResult(result));
    });
  }

  getTextBeforeCursor(length: number) {
    const { before } = this.field;
    return this.shareText(before.slice(Math.max(0, before.length - length)));
  }

  getTextAfterCursor(length: number) {
    return this.shareText(this.field.after.slice(0, length));
  }

  /** Returns null for an empty selection too. */
  getSelectedText() {
    return this.shareText(this.field.selected) || null;
  }

  getSurroundingText(beforeLength: number, afterLength: number) {
    const { selected, selectionStart, options } = this.field;
    if (!options.hasSurroundingText || this.isTextHidden()) return null;
    const before = this.getTextBeforeCursor(beforeLength);
    if (before === null) return null;
    return {
      text: before + selected + this.getTextAfterCursor(afterLength),
      selectionStart: before.length,
      selectionEnd: before.length + selected.length,
      offset: selectionStart - before.length,
    };
  }

  isTextHidden() {
    return this.isTerminal || this.field.options.hidesText;
  }

  private isActive(connection: number) {
    return this.isLatestActive && connection === this.latestConnection;
  }

  private shareText(text: string) {
    if (!this.isActive(this.callerConnection)) return null;
    return this.isTextHidden() ? "" : text;
  }

  private sendCall(apply: () => void) {
    const connection = this.callerConnection;
    this.toApp.sendMessage(() => {
      if (this.isActive(connection)) this.applyInApp(apply);
    });
  }

  /** Runs `apply`, then the app's listeners. */
  private applyInApp(apply: () => void) {
    const { field } = this;
    const submissionCount = field.submittedValues.length;
    const { value } = field;
    apply();
    const isSubmitted = field.submittedValues.length > submissionCount;
    const isEdited = field.value !== value;
    if (isEdited) field.applyFormat();
    if (isEdited && field.shouldAdvanceFocus()) {
      field.moveFocus(EMPTY_FIELD_TEXT);
      this.announceChange("focus");
    } else if (isSubmitted && field.options.clearsOnSend) {
      this.announceChange("text");
    } else if (this.batchDepth === 0) {
      this.announceSelection();
    }
  }

  private announceSelection() {
    const { start, end } = this.getSelection();
    const announced = this.announcedSelection;
    if (start === announced.start && end === announced.end) return;
    this.announcedSelection = { start, end };
    this.toKeyboard.sendMessage(() =>
      this.sendCallback({ type: "updateSelection", start, end }),
    );
  }

  private restartInput(isRestart: boolean) {
    this.isLatestActive = false;
    this.toKeyboard.sendMessage(() =>
      this.sendCallback({ type: "startInput", isRestart }),
    );
  }
}
