import { createFieldReport } from "@/keyboard/view/fieldText";
import type { Effect } from "@/schema/effects";
import type { ReportSource } from "@/schema/events";

import { AndroidConnection } from "../androidConnection";
import type { EditorCallback } from "../editorModel";
import type { AdapterEnvironment, FieldAdapter } from "./fieldAdapter";
import { createHiddenReport } from "./hiddenReport";

const isKeyEvent = ({ type }: Effect) =>
  type === "sendKey" || type === "backspace";

interface Selection {
  start: number;
  end: number;
}

/** The engine awaits a report after the other effects before it needs a position. */
const predictSelection = (selection: Selection, effect: Effect): Selection => {
  const { start, end } = selection;
  const createCursor = (index: number) => ({ start: index, end: index });
  switch (effect.type) {
    case "insert":
      return createCursor(start + effect.text.length);
    case "erase":
      return createCursor(start - effect.text.length);
    case "move":
      return createCursor(start + effect.offset);
    case "collapseSelection":
      return createCursor(effect.toEnd ? end : start);
    default:
      return selection;
  }
};

export class AndroidAdapter implements FieldAdapter {
  readonly editor: AndroidConnection;
  /** These wait for a key event that they would overtake. */
  private queuedEffects: Effect[] = [];
  private awaitsKeyEvent = false;
  /** Only the latest read is reported, and an edit cancels it. */
  private pendingRead: { source: ReportSource } | null = null;
  /** As last read, and then advanced by each effect since. */
  private selection = { start: 0, end: 0 };

  constructor(private readonly environment: AdapterEnvironment) {
    this.editor = new AndroidConnection(environment, (callback) =>
      this.handleCallback(callback),
    );
  }

  connect() {
    this.editor.connectKeyboard();
    this.queuedEffects = this.queuedEffects.filter(
      ({ type }) => type === "insert",
    );
    this.applyEffects([]);
  }

  applyEffects(effects: Effect[]) {
    this.pendingRead = null;
    this.queuedEffects.push(...effects);
    if (this.awaitsKeyEvent) return;

    this.editor.beginBatchEdit();
    while (this.queuedEffects.length > 0) {
      const isKey = isKeyEvent(this.queuedEffects[0]);
      if (this.awaitsKeyEvent && !isKey) break;
      this.awaitsKeyEvent = isKey;
      const effect = this.queuedEffects.shift()!;
      this.applyEffect(effect);
      this.selection = predictSelection(this.selection, effect);
    }
    this.editor.endBatchEdit();
    if (this.awaitsKeyEvent) this.resumeAfterKeyEvents();
    else this.startRead("acknowledgement");
  }

  private applyEffect(effect: Effect) {
    const { editor, selection } = this;
    switch (effect.type) {
      case "insert":
        return editor.commitText(effect.text);
      case "erase":
        return editor.deleteSurroundingText(effect.text.length, 0, effect.text);
      case "eraseSelection":
        return editor.commitText("");
      case "backspace":
        return editor.sendKey({ key: "delete" });
      case "move":
        return editor.commitText("", effect.offset + Number(effect.offset > 0));
      case "collapseSelection": {
        const cursor = effect.toEnd ? selection.end : selection.start;
        return editor.setSelection(cursor, cursor);
      }
      case "select":
        return editor.setSelection(
          selection.start + effect.anchorOffset,
          selection.start,
        );
      case "performReturnAction":
        return editor.performEditorAction();
      case "sendKey":
        return editor.sendKey(effect);
      default:
        throw new Error(`Android cannot apply a "${effect.type}" effect`);
    }
  }

  /** Unlike a controller, it knows how late the app handles key events. */
  private resumeAfterKeyEvents() {
    const { scheduler, field } = this.environment;
    const resume = () => {
      this.awaitsKeyEvent = false;
      this.applyEffects([]);
    };
    this.editor.readInBackground(
      () => scheduler.time + field.options.keyDelayMs,
      (handledTime) => scheduler.scheduleTask(handledTime, resume),
    );
  }

  private handleCallback(callback: EditorCallback) {
    if (callback.type === "startInput") {
      this.connect();
      if (callback.isRestart)
        this.environment.sendEvent({ type: "fieldRestart" });
      else this.environment.reopenEngine();
    } else if (this.pendingRead === null && !this.awaitsKeyEvent) {
      this.startRead("notification");
    }
  }

  private startRead(source: ReportSource) {
    const { editor } = this;
    const read = { source };
    this.pendingRead = read;
    editor.readInBackground(
      () => ({
        selection: editor.getSelection(),
        report: editor.isTextHidden()
          ? createHiddenReport(editor.getSelection().start, source)
          : createFieldReport(editor.field.getSnapshot(), source),
      }),
      ({ selection, report }) => {
        if (this.pendingRead !== read) return;
        this.pendingRead = null;
        this.selection = selection;
        this.environment.sendEvent({ type: "fieldReport", report });
      },
    );
  }
}
