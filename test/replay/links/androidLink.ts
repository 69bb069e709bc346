import { isDeepStrictEqual } from "node:util";

import type { EventPayload } from "@/schema/events";

import { AndroidConnection } from "../../editors/androidConnection";
import type { Call, ConnectionCall } from "../protocol";
import { describeAndroidField } from "./androidEditorInfo";
import { ControllerLink } from "./controllerLink";

export class AndroidLink extends ControllerLink {
  readonly editor = new AndroidConnection(this.environment, (callback) => {
    if (!this.environment.isKeyboardVisible()) return;
    if (callback.type === "startInput") this.startInput(callback.isRestart);
    else this.runTurn(callback);
  });
  private fieldDescription = this.describeField();

  openKeyboard() {
    this.startInput(false);
  }

  /** An app changes the traits of its field by restarting input. */
  override sendEvent(payload: EventPayload, timestamp: number) {
    const changesField =
      payload.type === "hostChange" &&
      this.environment.isKeyboardVisible() &&
      !isDeepStrictEqual(this.fieldDescription, this.describeField());
    if (changesField) this.startInput(true);
    else super.sendEvent(payload, timestamp);
  }

  protected override answerCall(call: Call) {
    if ("connection" in call) return this.answerConnectionCall(call);
    if (call.call !== "postBackgroundTask") return super.answerCall(call);
    return this.editor.readInBackground(
      () => this.runTurn({ type: "runBackgroundTask" }),
      () => this.runTurn({ type: "finishBackgroundTask" }),
    );
  }

  private answerConnectionCall(call: ConnectionCall) {
    const { editor } = this;
    editor.callerConnection = call.connection;
    switch (call.call) {
      case "beginBatchEdit":
        return editor.beginBatchEdit();
      case "endBatchEdit":
        return editor.endBatchEdit();
      case "commitText":
        return editor.commitText(call.text, call.newCursorPosition);
      case "deleteSurroundingText":
        return editor.deleteSurroundingText(
          call.beforeLength,
          call.afterLength,
        );
      case "setSelection":
        return editor.setSelection(call.start, call.end);
      case "sendKey":
        return editor.sendKey(call);
      case "performEditorAction":
        return editor.performEditorAction();
      case "getTextBeforeCursor":
        return editor.getTextBeforeCursor(call.length);
      case "getTextAfterCursor":
        return editor.getTextAfterCursor(call.length);
      case "getSelectedText":
        return editor.getSelectedText();
      case "getSurroundingText":
        return editor.getSurroundingText(call.beforeLength, call.afterLength);
      default:
        return super.answerCall(call);
    }
  }

  private describeField() {
    const { getTraits, field } = this.environment;
    return describeAndroidField(getTraits(), field.options);
  }

  private startInput(isRestart: boolean) {
    const { getTraits, getWallClock, field } = this.environment;
    const { start, end } = this.editor.getSelection();
    this.editor.connectKeyboard();
    this.fieldDescription = this.describeField();
    // One view holds all the fields of an app that restarts on a focus move.
    const viewIndex = field.options.restartsOnFocusMove
      ? 0
      : field.previousValues.length;
    this.runTurn({
      type: "open",
      host: getTraits(),
      ...getWallClock(),
      isRestart,
      editorInfo: {
        ...this.fieldDescription,
        fieldId: viewIndex + 1,
        initialSelStart: start,
        initialSelEnd: end,
      },
    });
  }
}
