import { createFieldReport, EMPTY_FIELD_TEXT } from "@/keyboard/view/fieldText";
import type { Effect } from "@/schema/effects";
import type { ReportSource } from "@/schema/events";

import { EditorModel, type FieldChange } from "../editorModel";
import { applyKeyEvent } from "../keyEvents";
import type { AdapterEnvironment, FieldAdapter } from "./fieldAdapter";
import { createHiddenReport } from "./hiddenReport";

/** A host without a platform's limits. It applies the effects themselves. */
export class ExactAdapter extends EditorModel implements FieldAdapter {
  readonly editor = this;
  private pendingBatchCount = 0;

  constructor(protected override readonly environment: AdapterEnvironment) {
    super(environment);
  }

  connect() {
    this.applyEffects([]);
  }

  announceChange(change: FieldChange) {
    if (change === "focus")
      this.toKeyboard.sendMessage(this.environment.reopenEngine);
    this.sendReport(change === "focus" ? "acknowledgement" : "notification");
  }

  applyEffects(effects: Effect[]) {
    const { field } = this;
    this.pendingBatchCount += 1;
    this.toApp.sendMessage(() => {
      const { value } = field;
      for (const effect of effects) this.applyEffect(effect);
      const isEdited = field.value !== value;
      if (isEdited) field.applyFormat();
      if (isEdited && field.shouldAdvanceFocus()) {
        field.moveFocus(EMPTY_FIELD_TEXT);
        this.announceChange("focus");
      }
      this.toKeyboard.sendMessage(() => (this.pendingBatchCount -= 1));
      this.sendReport("acknowledgement");
    });
  }

  private applyEffect(effect: Effect) {
    const { field } = this;
    const needsCursor = ["erase", "move", "select"].includes(effect.type);
    if (needsCursor && field.isStrict && field.selected !== "")
      throw new Error(`Applied "${effect.type}" while text was selected`);
    switch (effect.type) {
      case "insert":
        return field.insertText(effect.text);
      case "erase":
        return field.removeBefore(effect.text.length, effect.text);
      case "eraseSelection":
        return field.removeSelection();
      case "backspace":
        return field.deleteBackward();
      case "move":
        return field.moveCursor(effect.offset);
      case "collapseSelection":
        return field.setSelection(
          effect.toEnd ? field.selectionEnd : field.selectionStart,
        );
      case "select":
        return field.setSelection(
          field.selectionStart + effect.anchorOffset,
          field.selectionStart,
        );
      case "performReturnAction":
        return field.performAction();
      case "sendKey":
        return applyKeyEvent(field, this.environment.getTraits(), effect);
      default:
        throw new Error(`A field cannot apply a "${effect.type}" effect`);
    }
  }

  private sendReport(source: ReportSource) {
    const { field } = this;
    const isHidden =
      field.options.hidesText ||
      this.environment.getTraits().fieldKind === "terminal";
    const report = isHidden
      ? createHiddenReport(-1, source)
      : createFieldReport(field.getSnapshot(), source);
    this.toKeyboard.sendMessage(() => {
      if (this.pendingBatchCount === 0)
        this.environment.sendEvent({ type: "fieldReport", report });
    });
  }
}
