import { EDITING } from "@/keyboard/config/parameters/editing";
import { createFieldReport, EMPTY_FIELD_TEXT } from "@/keyboard/view/fieldText";
import type { Effect } from "@/schema/effects";
import type { ReportSource } from "@/schema/events";

import { intlGraphemes } from "../../standIns/graphemes";
import { IosProxy } from "../iosProxy";
import { isSameText } from "../simulatedField";
import type { AdapterEnvironment, FieldAdapter } from "./fieldAdapter";

export class IosAdapter implements FieldAdapter {
  readonly editor: IosProxy;
  private fieldIndex: number | null = null;
  /** Only the last of the pending timers reports, like one restarted timer. */
  private pendingTimerCount = 0;

  constructor(private readonly environment: AdapterEnvironment) {
    this.editor = new IosProxy(environment, () => this.handleTextChange());
  }

  connect() {
    this.fieldIndex = null;
    this.editor.connectKeyboard();
    this.scheduleLocalReport();
  }

  applyEffects(effects: Effect[]) {
    for (const effect of effects) this.applyEffect(effect);
    this.editor.endTurn();
    this.scheduleLocalReport();
  }

  prepareKeyPress() {
    if (this.pendingTimerCount === 0) this.sendReport("localCopy");
  }

  private applyEffect(effect: Effect) {
    const { editor } = this;
    switch (effect.type) {
      case "insert":
        return editor.insertText(effect.text);
      case "erase":
        return this.eraseText(effect.text);
      case "eraseSelection":
        // Deleting a selection would take the space before it too.
        editor.insertText("0");
        return editor.deleteBackward("0");
      case "backspace":
        return editor.deleteBackward();
      case "move":
        return editor.adjustTextPosition(effect.offset);
      case "performReturnAction":
        return editor.insertText("\n");
      default:
        throw new Error(`iOS cannot apply a "${effect.type}" effect`);
    }
  }

  private eraseText(text: string) {
    for (const grapheme of intlGraphemes.split(text).reverse()) {
      // A combining mark takes its base with it, which must be retyped.
      const cluster = intlGraphemes.getLast(this.editor.copy.before);
      const removed = cluster.endsWith(grapheme) ? cluster : grapheme;
      this.editor.deleteBackward(removed);
      this.editor.insertText(removed.slice(0, -grapheme.length));
    }
  }

  private handleTextChange() {
    const previousIndex = this.fieldIndex;
    this.fieldIndex = this.editor.fieldIndex;
    if (previousIndex !== null && previousIndex !== this.fieldIndex)
      this.environment.reopenEngine();
    this.sendReport("notification");
  }

  private scheduleLocalReport() {
    const { scheduler } = this.environment;
    this.pendingTimerCount += 1;
    scheduler.scheduleTask(scheduler.time + EDITING.localCopyDelayMs, () => {
      this.pendingTimerCount -= 1;
      if (this.pendingTimerCount === 0) this.sendReport("localCopy");
    });
  }

  private sendReport(source: ReportSource) {
    const { copy, fieldIndex } = this.editor;
    // Until the app has connected, an empty copy says nothing about its text.
    if (fieldIndex === null && isSameText(copy, EMPTY_FIELD_TEXT)) return;
    const report = {
      ...createFieldReport(copy, source),
      reachesStart: false,
      reachesEnd: false,
    };
    this.environment.sendEvent({ type: "fieldReport", report });
  }
}
