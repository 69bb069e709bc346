import { intlGraphemes } from "../standIns/graphemes";

export const MOVE_KEYS = [
  "left",
  "right",
  "up",
  "down",
  "wordLeft",
  "wordRight",
  "lineStart",
  "lineEnd",
];

export const ORACLE_KEYS = [
  ...MOVE_KEYS,
  "delete",
  "deleteForward",
  "deleteWord",
  "deleteLine",
  "return",
  "1",
  ".",
];

const isEmoji = (grapheme: string) =>
  /\p{Emoji_Presentation}|\ufe0f/u.test(grapheme);
const isWord = (grapheme: string) =>
  /^[\p{L}\p{Nd}_]/u.test(grapheme) && !isEmoji(grapheme);
const isSeparator = (grapheme: string) =>
  !isWord(grapheme) && !isEmoji(grapheme);
const isInline = (grapheme: string) => !/[\r\n]/.test(grapheme);

/** A naive editor that sees the whole text, as an array of graphemes. */
export class DocumentOracle {
  private readonly graphemes: string[];
  private cursor: number;
  /** Null unless Select is on. */
  private anchor: number | null = null;
  private goalColumn: number | null = null;

  constructor(before: string, after: string) {
    this.graphemes = intlGraphemes.split(before + after);
    this.cursor = intlGraphemes.split(before).length;
  }

  getText() {
    return this.graphemes.toSpliced(this.cursor, 0, "‸").join("");
  }

  getSelectedGraphemes() {
    return this.graphemes.slice(...this.getSelectionRange());
  }

  /** Returns the text as a host with a real selection shows it. */
  getTextWithSelection() {
    const [start, end] = this.getSelectionRange();
    if (start === end) return this.getText();
    return this.graphemes
      .toSpliced(end, 0, "»")
      .toSpliced(start, 0, "«")
      .join("");
  }

  pressKey(keyId: string) {
    const { cursor, graphemes } = this;
    const lineStart = this.skipLeft(cursor, isInline);
    const lineEnd = this.skipRight(cursor, isInline);
    const column = this.goalColumn ?? cursor - lineStart;
    const findColumn = (start: number) =>
      Math.min(start + column, this.skipRight(start, isInline));
    const targets: Record<string, number> = {
      left: Math.max(0, cursor - 1),
      right: Math.min(graphemes.length, cursor + 1),
      up:
        lineStart === 0
          ? cursor
          : findColumn(this.skipLeft(lineStart - 1, isInline)),
      down: lineEnd === graphemes.length ? cursor : findColumn(lineEnd + 1),
      wordLeft: this.findWordStart(),
      wordRight: this.findWordEnd(),
      lineStart,
      lineEnd,
    };
    const wordStartInLine =
      cursor === lineStart
        ? targets.left
        : Math.max(lineStart, targets.wordLeft);
    this.goalColumn = keyId === "up" || keyId === "down" ? column : null;

    if (keyId in targets) {
      this.cursor = targets[keyId];
      return;
    }

    const [start, end] = this.getSelectionRange();
    this.anchor = keyId === "select" && this.anchor === null ? cursor : null;
    if (keyId === "select") return;
    this.eraseRange(start, end);
    if (keyId === "cut" || (start < end && keyId.startsWith("delete"))) return;
    if (keyId === "delete") this.eraseRange(targets.left, cursor);
    else if (keyId === "deleteForward") this.eraseRange(cursor, targets.right);
    else if (keyId === "deleteWord") this.eraseRange(wordStartInLine, cursor);
    else if (keyId === "deleteLine") this.eraseRange(lineStart, cursor);
    else this.insertGrapheme(keyId === "return" ? "\n" : keyId);
  }

  private getSelectionRange(): [start: number, end: number] {
    const anchor = this.anchor ?? this.cursor;
    return [Math.min(anchor, this.cursor), Math.max(anchor, this.cursor)];
  }

  private findWordStart() {
    const end = this.skipLeft(this.cursor, isSeparator);
    return isEmoji(this.graphemes[end - 1] ?? "")
      ? end - 1
      : this.skipLeft(end, isWord);
  }

  private findWordEnd() {
    const start = this.skipRight(this.cursor, isSeparator);
    return isEmoji(this.graphemes[start] ?? "")
      ? start + 1
      : this.skipRight(start, isWord);
  }

  private insertGrapheme(grapheme: string) {
    this.graphemes.splice(this.cursor, 0, grapheme);
    this.cursor += 1;
  }

  private eraseRange(start: number, end: number) {
    this.graphemes.splice(start, end - start);
    this.cursor = start;
  }

  private skipLeft(index: number, accepts: (grapheme: string) => boolean) {
    while (index > 0 && accepts(this.graphemes[index - 1])) index -= 1;
    return index;
  }

  private skipRight(index: number, accepts: (grapheme: string) => boolean) {
    while (index < this.graphemes.length && accepts(this.graphemes[index]))
      index += 1;
    return index;
  }
}
