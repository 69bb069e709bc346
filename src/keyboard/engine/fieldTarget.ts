import { EDIT_NOTICES } from "@/keyboard/config/parameters/editNotices";
import { EDITING } from "@/keyboard/config/parameters/editing";
import type { KeyEvent } from "@/schema/editCommands";
import type { ClipboardPurpose, EngineEvent, Host } from "@/schema/events";
import type { Macro } from "@/schema/records";

import type { EditAction } from "./commands/action";
import {
  handleClipboardMetadata,
  recordClip,
  requestCapture,
  requestPaste,
} from "./commands/clipboard";
import { receiveClipboard } from "./commands/macroActions";
import { drainQueue, enqueueAction } from "./commands/queue";
import { type CommandQueue, createCommandQueue } from "./commands/queueState";
import { getLastWords } from "./commands/textCommands";
import type { Environment } from "./environment";
import { finishBatch } from "./field/batches";
import { createEditor, invalidateEdits } from "./field/editor";
import { expireDeadlines, handleReport } from "./field/reports";
import type { InputTarget, KeyInput } from "./inputTarget";
import { buildMacroIndex } from "./macros/triggers";
import type { Output } from "./output";
import { expandsMacros, isPassword, isTerminal } from "./policy";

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
const getKeyEvent = (host: Host, input: KeyInput): KeyEvent | null => {
  const { command, keyEvent, ctrl, alt } = input;
  if (!host.acceptsKeyEvents) return null;
  if (ctrl || alt) {
    const event =
      command.type === "type" ? getCharacterKeyEvent(input.text) : keyEvent;
    return event === null
      ? null
      : { key: event.key, ctrl: ctrl || event.ctrl, alt: alt || event.alt };
  }
  if (command.type === "sendKey") return keyEvent;
  // Delete may revert a macro, and the line-break swipe must not run a command.
  const keepsCommand =
    keyEvent?.key === "delete" || command.type === "continueLine";
  return isTerminal(host) && !keepsCommand ? keyEvent : null;
};

/** Such keys mean the same in the next field, as in a row of one-time-code boxes. */
const isPlainInput = ({ command, keyEvent }: EditAction): boolean =>
  command.type === "type" ||
  command.type === "return" ||
  keyEvent?.key === "delete";

const writesClipboard = ({ command }: EditAction): boolean =>
  command.type === "copy" || command.type === "cut";

/** The focused field as an input target: the only entry to `field/` and `commands/`. */
export class FieldTarget implements InputTarget {
  private queue: CommandQueue;
  /** Null unless the last touch typed a space. */
  private lastSpaceTime: number | null = null;

  constructor(
    private readonly environment: Environment,
    private readonly output: Output,
    macros: Macro[],
  ) {
    this.queue = createCommandQueue(
      createEditor(environment, output),
      buildMacroIndex(macros, environment.language),
    );
    requestCapture(environment, output);
  }

  setMacros(macros: Macro[]): void {
    this.queue.macros = buildMacroIndex(macros, this.environment.language);
  }

  /** Receives every event, before any input that the event causes. */
  beginEvent(event: EngineEvent): void {
    const { environment, output } = this;
    if (event.type === "fieldRestart") this.restartField();
    expireDeadlines(this.queue.editor.field, environment.time);
    if (event.type === "fieldReport")
      handleReport(this.queue.editor, event.report);
    drainQueue(this.queue);
    if (event.type === "clipboardText")
      this.handleClipboardText(event.purpose, event.text);
    if (event.type === "clipboardMetadata") {
      const { purpose, changeToken, isSensitive } = event;
      handleClipboardMetadata(
        environment,
        output,
        purpose,
        changeToken,
        isSensitive,
      );
    }
  }

  handleInput(input: KeyInput): void {
    const { command, text, time } = input;
    const isSpace = command.type === "type" && text === " ";
    const isQuickSpace =
      isSpace &&
      this.lastSpaceTime !== null &&
      time - this.lastSpaceTime <= EDITING.doubleSpaceMs;
    this.lastSpaceTime = isSpace ? time : null;
    if (command.type === "paste")
      return requestPaste(this.environment, this.output);

    const keyEvent = getKeyEvent(this.environment.host, input);
    if (keyEvent !== null) {
      enqueueAction(this.queue, {
        ...input,
        command: { type: "sendKey" },
        keyEvent,
        isQuickSpace,
      });
    } else if (command.type !== "sendKey") {
      enqueueAction(this.queue, { ...input, isQuickSpace });
    }
  }

  /** Call it after `Environment.host` has changed. */
  handleHostChange(previous: Host): void {
    const { host } = this.environment;
    const hasLocked = host.isLocked && !previous.isLocked;
    const hasNewField = host.fieldKind !== previous.fieldKind;
    if (!hasNewField && !hasLocked) return;
    const { editor } = this.queue;
    invalidateEdits(editor);
    // The notice may quote `recoverableText`.
    this.output.notice = null;
    editor.recoverableText = null;
    editor.checkpoint = null;
    if (!hasNewField) return;
    editor.field.continuation = null;
    this.queue.actions = [];
  }

  finishEvent(): void {
    drainQueue(this.queue);
    finishBatch(this.queue.editor.field, this.environment.time);
  }

  getWakeTime(): number | null {
    const { actions, editor, previousEdit } = this.queue;
    const { continuation, reportDeadline } = editor.field;
    if (continuation === null && actions.length === 0) return null;
    const clipboardDeadline =
      previousEdit.clipboardRead?.deadline ?? reportDeadline;
    return Math.max(this.environment.time, reportDeadline, clipboardDeadline);
  }

  getLastWords(count: number): string {
    return getLastWords(this.queue.editor, count);
  }

  /** Returns the selection that only the keyboard knows of, with its length in graphemes. */
  getKeyboardSelection(): { text: string; length: number } | null {
    const { host } = this.environment;
    const kept = this.queue.editor.field.keptSelection;
    if (kept === null || (host.setsSelection && !kept.wasSent)) return null;
    const text = isPassword(host) ? EDIT_NOTICES.hiddenSelection : kept.text;
    return { text, length: kept.graphemeCount };
  }

  isSelecting(): boolean {
    return this.queue.isSelecting;
  }

  hasNextStop(): boolean {
    return this.queue.editor.stops.length > 0;
  }

  /** Returns the enabled macros if the field permits macros, without copying them. */
  listMacros(): Macro[] {
    const { host, settings } = this.environment;
    return expandsMacros(host, settings) ? this.queue.macros.enabledMacros : [];
  }

  getTextBeforeCursor(): string {
    return this.queue.editor.field.context.before;
  }

  /** Keeps the next space from counting as the second of a pair. */
  cancelDoubleSpace(): void {
    this.lastSpaceTime = null;
  }

  /** While it is true, Shift shows as shifted and letters are capitals. */
  hasAutomaticCapital(): boolean {
    return (
      this.queue.hasAutomaticCapital && this.environment.language.hasCapitals
    );
  }

  /** Shift clears the capital, and restores it if that touch is cancelled. */
  setAutomaticCapital(isSet: boolean): void {
    this.queue.hasAutomaticCapital = isSet;
  }

  /** Forgets the field's text, since the focus may have moved to another field. */
  private restartField(): void {
    const { environment, output } = this;
    const { actions, macros } = this.queue;
    this.queue = createCommandQueue(createEditor(environment, output), macros);
    this.queue.actions = actions.filter(isPlainInput);
    if (isPassword(environment.host)) requestCapture(environment, output);
  }

  private handleClipboardText(
    purpose: ClipboardPurpose,
    text: string | null,
  ): void {
    if (purpose === "capture") {
      if (text !== null) recordClip(this.environment, text);
    } else if (purpose === "macro") {
      receiveClipboard(this.queue.previousEdit, text);
    } else if (text === null) {
      this.output.notice = EDIT_NOTICES.pasteTooLarge;
    } else {
      const followsCopy = this.queue.actions.some(writesClipboard);
      enqueueAction(this.queue, {
        command: { type: followsCopy ? "paste" : "insertText" },
        text,
        keyEvent: null,
        ctrl: false,
        alt: false,
        shift: false,
        time: this.environment.time,
        isRepeat: false,
        isQuickSpace: false,
      });
    }
  }
}
