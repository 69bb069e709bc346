import type { Effect } from "@/schema/effects";
import { alignToCodePoint } from "@/records/characters";

import { intlGraphemes } from "../standIns/graphemes";
import type { FieldText } from "./hosts";

/** A text field that throws if an effect erases text other than it names. */
export class SimulatedField implements FieldText {
  before = "";
  selected = "";
  after = "";
  /** If false, it erases and moves by length alone, as a real field does. */
  isStrict = true;

  /** `notation` marks the cursor with ‸ or a selection with «…». */
  setText(notation: string) {
    const match =
      /^([^‸]*)‸()(.*)$/s.exec(notation) ??
      /^([^«]*)«(.*)»([^»]*)$/s.exec(notation);
    [this.before, this.selected, this.after] = match?.slice(1) ?? [
      notation,
      "",
      "",
    ];
  }

  getText() {
    return (
      this.before +
      (this.selected === "" ? "‸" : `«${this.selected}»`) +
      this.after
    );
  }

  /** Returns false if `effect` does not concern the text or the cursor. */
  applyEffect(effect: Effect) {
    switch (effect.type) {
      case "insert":
        this.before += effect.text;
        break;
      case "erase":
        this.eraseText(effect.text);
        break;
      case "eraseSelection":
        break;
      case "backspace":
        if (this.selected === "")
          this.eraseText(intlGraphemes.getLast(this.before));
        break;
      case "move":
        this.moveCursor(effect.offset);
        break;
      case "collapseSelection":
        if (effect.toEnd) this.before += this.selected;
        else this.after = this.selected + this.after;
        break;
      default:
        return false;
    }
    this.selected = "";
    return true;
  }

  /** Native strings cannot hold half of a surrogate pair. */
  private alignIndex(text: string, index: number) {
    return this.isStrict ? index : alignToCodePoint(text, index);
  }

  private eraseText(text: string) {
    if (
      this.isStrict &&
      (this.selected !== "" || !this.before.endsWith(text))
    ) {
      throw new Error(
        `Erased ${JSON.stringify(text)}, which does not precede the cursor`,
      );
    }
    const end = Math.max(0, this.before.length - text.length);
    this.before = this.before.slice(0, this.alignIndex(this.before, end));
  }

  private moveCursor(offset: number) {
    if (this.isStrict && this.selected !== "")
      throw new Error("Moved the cursor while text was selected");
    const text = this.before + this.after;
    let cursor = this.alignIndex(
      text,
      Math.max(0, this.before.length + offset),
    );
    // Like a real field, it never leaves the cursor inside a CRLF.
    if (text[cursor - 1] === "\r" && text[cursor] === "\n")
      cursor += Math.sign(offset);
    this.before = text.slice(0, cursor);
    this.after = text.slice(cursor);
  }
}
