import { EMPTY_FIELD_TEXT, type FieldText } from "@/keyboard/view/fieldText";
import { alignToCodePoint } from "@/records/characters";

import { intlGraphemes } from "../standIns/graphemes";
import { PlatformEditor } from "./editorModel";
import { readIosContext } from "./iosContext";
import { isSameText } from "./simulatedField";

type Operation =
  | { type: "insert"; text: string }
  | { type: "delete"; expectedText: string | null; reachesWindowEdge: boolean }
  | { type: "move"; offset: number };

/** A move through unknown text, or from a selection, shows only in the answer. */
const applyToCopy = (copy: FieldText, operation: Operation): FieldText => {
  const { before, selected, after } = copy;
  if (operation.type === "insert")
    return { before: before + operation.text, selected: "", after };
  if (operation.type === "delete") {
    const removed = selected === "" ? intlGraphemes.getLast(before) : "";
    const end = before.length - removed.length;
    return { before: before.slice(0, end), selected: "", after };
  }
  const text = before + after;
  const target = before.length + operation.offset;
  if (selected !== "" || target < 0 || target > text.length) return copy;
  const cursor = alignToCodePoint(text, target);
  return { before: text.slice(0, cursor), selected, after: text.slice(cursor) };
};

/**
 * iOS's text document proxy. A call edits a local copy at once and reaches the
 * app after its run loop turn. Only a callback replaces the copy with the app's
 * text, and a plain insertion draws none, even if the app rejects it.
 */
export class IosProxy extends PlatformEditor {
  /** The local copy. It is empty until the app has connected. */
  copy = EMPTY_FIELD_TEXT;
  /** Differs for each field. Null until the app has connected. */
  fieldIndex: number | null = null;
  private currentTurn: Operation[] = [];
  /** The turns that the copy shows, but the app's next answer may not. */
  private readonly turnsInTransit: Operation[][] = [];

  connectKeyboard() {
    this.copy = EMPTY_FIELD_TEXT;
    this.fieldIndex = null;
    this.toApp.sendMessage(() => this.announceChange());
  }

  /** The callback shows the app's text, without the calls still in transit. */
  announceChange() {
    const context = readIosContext(this.field);
    const fieldIndex = this.field.previousValues.length;
    this.toKeyboard.sendMessage(() => {
      this.copy = context;
      this.fieldIndex = fieldIndex;
      this.sendCallback({ type: "textDidChange" });
      this.copy = this.turnsInTransit.flat().reduce(applyToCopy, context);
    });
  }

  insertText(text: string) {
    if (text !== "") this.addOperation({ type: "insert", text });
  }

  /** `expectedText` is only for the field's record of removals. */
  deleteBackward(expectedText: string | null = null) {
    const { before } = this.copy;
    const reachesWindowEdge = intlGraphemes.getLast(before) === before;
    this.addOperation({ type: "delete", expectedText, reachesWindowEdge });
  }

  adjustTextPosition(offset: number) {
    this.addOperation({ type: "move", offset });
  }

  /** Ends the keyboard's run loop turn, which sends its calls to the app. */
  endTurn() {
    const operations = this.currentTurn;
    if (operations.length === 0) return;
    this.currentTurn = [];
    this.turnsInTransit.push(operations);
    this.toApp.sendMessage(() => {
      const answers = operations.map((operation) => this.applyInApp(operation));
      this.toKeyboard.sendMessage(() => this.turnsInTransit.shift());
      if (answers.includes(true)) this.announceChange();
    });
  }

  /** Consecutive moves add up, and consecutive insertions join. */
  private addOperation(operation: Operation) {
    this.copy = applyToCopy(this.copy, operation);
    const previous = this.currentTurn.at(-1);
    if (previous?.type === "move" && operation.type === "move")
      previous.offset += operation.offset;
    else if (previous?.type === "insert" && operation.type === "insert")
      previous.text += operation.text;
    else this.currentTurn.push(operation);
  }

  /** This and the next three methods return whether the app answers. */
  private applyInApp(operation: Operation) {
    const { field } = this;
    if (operation.type === "move") return this.moveInApp(operation.offset);
    const isAnswered =
      operation.type === "insert"
        ? this.insertInApp(operation.text)
        : this.deleteInApp(operation.expectedText, operation.reachesWindowEdge);
    const isReformatted = field.applyFormat();
    const movesFocus = field.shouldAdvanceFocus();
    if (movesFocus) field.moveFocus(EMPTY_FIELD_TEXT);
    return isAnswered || isReformatted || movesFocus;
  }

  private insertInApp(text: string) {
    const { returnAction } = this.environment.getTraits();
    if (text === "\n" && returnAction !== "newline") {
      this.field.performAction();
      // A search field leaves the declined line break in the local copy.
      return returnAction !== "search" || this.field.options.clearsOnSend;
    }
    if (text.length <= this.field.getCapacity()) this.field.insertText(text);
    return false;
  }

  private deleteInApp(expectedText: string | null, reachesWindowEdge: boolean) {
    const { field } = this;
    const { before, selected } = field;
    field.deleteBackward(expectedText);
    if (selected === "") return reachesWindowEdge && before !== "";
    // Smart delete takes the space before a selection too.
    if (before.endsWith(" ")) field.removeBefore(1);
    return true;
  }

  private moveInApp(offset: number) {
    const { field } = this;
    const origin = this.getMoveOrigin(offset);
    if (offset === 0 || origin === null) return false;
    const passable =
      offset < 0 ? field.value.slice(0, origin) : field.value.slice(origin);
    const unitCount = this.measureMove(passable, offset);
    // A move past either end is ignored, not clamped.
    if (unitCount > passable.length) return false;
    const previous = field.getSnapshot();
    field.moveCursor(Math.sign(offset) * unitCount, origin);
    return !isSameText(previous, field);
  }

  private getMoveOrigin(offset: number) {
    const { selected, selectionStart, selectionEnd, options } = this.field;
    if (selected === "") return selectionStart;
    const origins = {
      edge: offset < 0 ? selectionStart : selectionEnd,
      start: selectionStart,
      end: selectionEnd,
      none: null,
    };
    return origins[options.selectionMoveOrigin];
  }

  /** Returns the length in UTF-16 units of a move by `offset` into `passable`. */
  private measureMove(passable: string, offset: number) {
    if (!this.field.options.movesByGrapheme) return Math.abs(offset);
    const graphemes = intlGraphemes.split(passable);
    if (Math.abs(offset) > graphemes.length) return Infinity;
    const crossed =
      offset < 0 ? graphemes.slice(offset) : graphemes.slice(0, offset);
    return crossed.join("").length;
  }
}
