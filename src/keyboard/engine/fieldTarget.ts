import { EDITING } from "@/keyboard/config/parameters/editing";
import type { Macro } from "@/records/macros";
import type { KeyEvent } from "@/schema/editCommands";
import type { EngineEvent, Host } from "@/schema/events";

import { createAction, createPreviousEdit } from "./commands/action";
import {
  handleClipboardMetadata,
  recordClip,
  requestCapture,
  requestPaste,
} from "./commands/clipboard";
import { buildMacroIndex } from "./commands/macros";
import { drainQueue, enqueueAction } from "./commands/queue";
import type { Environment } from "./environment";
import { type Editor, resetEditing } from "./field/editor";
import { createField } from "./field/field";
import { createHistory } from "./field/history";
import {
  expectAcknowledgement,
  expireAcknowledgements,
  handleReport,
} from "./field/reports";
import type { InputTarget, KeyInput } from "./inputTarget";
import type { Output } from "./output";
import { isTerminal } from "./policy";

const getCharacterKeyEvent = (character: string): KeyEvent | null => {
  const isPrintableAscii =
    character.length === 1 && character >= " " && character <= "~";
  if (!isPrintableAscii) return null;
  return {
    key: character === " " ? "space" : character,
    ctrl: false,
    alt: false,
  };
};

/** Returns the key event that replaces the key's own command, if any. */
const getKeyEvent = (editor: Editor, input: KeyInput): KeyEvent | null => {
  const { command, keyEvent, ctrl, alt } = input;
  const { host } = editor.environment;
  if (!host.acceptsKeyEvents) return null;
  if (ctrl || alt) {
    const event =
      command.type === "type" ? getCharacterKeyEvent(input.text) : keyEvent;
    return event === null
      ? null
      : { key: event.key, ctrl: ctrl || event.ctrl, alt: alt || event.alt };
  }
  const isBackspace = keyEvent?.key === "delete";
  // `deleteBackward` sends the terminal's delete key unless it reverts a macro.
  if (isTerminal(host)) return isBackspace ? null : keyEvent;
  const needsCursorEvent =
    command.type === "text" &&
    !isBackspace &&
    keyEvent?.ctrl === false &&
    !keyEvent.alt &&
    !editor.field.isReadable;
  return command.type === "sendKey" || needsCursorEvent ? keyEvent : null;
};

/** The focused field as an input target: the only entry to `field/` and `commands/`. */
export class FieldTarget implements InputTarget {
  private readonly editor: Editor;

  constructor(environment: Environment, output: Output, macros: Macro[]) {
    this.editor = {
      environment,
      output,
      macros: buildMacroIndex(macros),
      field: createField(environment.time + EDITING.acknowledgementTimeoutMs),
      history: createHistory(),
      previousEdit: createPreviousEdit(),
      queue: [],
      hasAutomaticCapital: false,
    };
    requestCapture(this.editor);
  }

  setMacros(macros: Macro[]): void {
    this.editor.macros = buildMacroIndex(macros);
  }

  /** Receives every event, before any input that the event causes. */
  beginEvent(event: EngineEvent): void {
    const { editor } = this;
    expireAcknowledgements(editor);
    switch (event.type) {
      case "fieldReport":
        return handleReport(editor, event.report);
      case "clipboardText":
        if (event.purpose === "capture") recordClip(editor, event.text);
        else
          enqueueAction(
            editor,
            createAction({ type: "insertText" }, event.time, event.text),
          );
        return;
      case "clipboardMetadata":
        return handleClipboardMetadata(
          editor,
          event.purpose,
          event.changeToken,
          event.isSensitive,
        );
    }
  }

  handleInput(input: KeyInput): void {
    const { command, text, time, isRepeat } = input;
    if (command.type === "paste") return requestPaste(this.editor);
    const keyEvent = getKeyEvent(this.editor, input);
    if (keyEvent === null) {
      enqueueAction(this.editor, {
        ...createAction(command, time, text),
        isRepeat,
      });
    } else {
      const { key, ctrl, alt } = keyEvent;
      enqueueAction(this.editor, {
        ...createAction({ type: "sendKey" }, time, key),
        ctrl,
        alt,
      });
    }
  }

  /** Call it after `Environment.host` has changed. */
  handleHostChange(previous: Host): void {
    if (previous.fieldKind === this.editor.environment.host.fieldKind) return;
    resetEditing(this.editor);
    this.editor.queue = [];
    this.editor.hasAutomaticCapital = false;
  }

  finishEvent(): void {
    drainQueue(this.editor);
    expectAcknowledgement(this.editor);
  }

  getWakeTime(): number | null {
    const { environment, field } = this.editor;
    if (field.continuation === null) return null;
    return Math.max(environment.time, field.acknowledgementDeadline);
  }

  getTextBeforeCursor(): string {
    return this.editor.field.context.before;
  }

  /** Keeps the next space from counting as the second of a pair. */
  cancelDoubleSpace(): void {
    this.editor.previousEdit.lastSpaceTime = null;
  }

  /** While it is true, Shift shows as shifted and letters are capitals. */
  hasAutomaticCapital(): boolean {
    return this.editor.hasAutomaticCapital;
  }

  /** Shift clears the capital, and restores it if that touch is cancelled. */
  setAutomaticCapital(isSet: boolean): void {
    this.editor.hasAutomaticCapital = isSet;
  }
}
