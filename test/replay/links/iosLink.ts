import { IosProxy } from "../../editors/iosProxy";
import type { Call, ControllerPayload } from "../protocol";
import { ControllerLink } from "./controllerLink";

const formatUuid = (index: number) =>
  `00000000-0000-4000-8000-${String(index).padStart(12, "0")}`;

export class IosLink extends ControllerLink {
  readonly editor = new IosProxy(this.environment, () => {
    if (this.environment.isKeyboardVisible())
      this.runTurn({ type: "textDidChange" });
  });

  openKeyboard() {
    const { getTraits, getWallClock } = this.environment;
    this.editor.connectKeyboard();
    this.runTurn({ type: "open", host: getTraits(), ...getWallClock() });
  }

  protected override runTurn(payload: ControllerPayload) {
    super.runTurn(payload);
    this.editor.endTurn();
  }

  /** The proxy returns nil in place of empty text. */
  protected override answerCall(call: Call) {
    const { editor } = this;
    const { before, selected, after } = editor.copy;
    switch (call.call) {
      case "documentIdentifier":
        return editor.fieldIndex === null
          ? null
          : formatUuid(editor.fieldIndex);
      case "documentContextBeforeInput":
        return before || null;
      case "selectedText":
        return selected || null;
      case "documentContextAfterInput":
        return after || null;
      case "hasText":
        return before + selected + after !== "";
      case "insertText":
        return editor.insertText(call.text);
      case "deleteBackward":
        return editor.deleteBackward();
      case "adjustTextPosition":
        return editor.adjustTextPosition(call.offset);
      default:
        return super.answerCall(call);
    }
  }
}
