import type { EventPayload } from "@/schema/events";

import type { EditorModel } from "../../editors/editorModel";
import type { Call, ControllerPayload } from "../protocol";
import type { KeyboardLink, LinkEnvironment } from "./keyboardLink";

/** Plays the platform for a native controller, and answers its calls. */
export abstract class ControllerLink implements KeyboardLink {
  abstract get editor(): EditorModel;

  constructor(protected readonly environment: LinkEnvironment) {}

  abstract openKeyboard(): void;

  sendEvent(payload: EventPayload, timestamp: number) {
    switch (payload.type) {
      case "touchDown":
      case "touchMove":
      case "touchUp":
      case "touchCancel":
      case "activateKey":
        return this.runTurn({ ...payload, timestamp });
      case "hostChange":
      case "close":
      case "wake":
        return this.runTurn(payload);
      default:
        throw new Error(`A controller makes its own "${payload.type}" events`);
    }
  }

  protected runTurn(payload: ControllerPayload) {
    const { sendRequest, scheduler } = this.environment;
    sendRequest({ ...payload, time: scheduler.time }, (call) =>
      this.answerCall(call),
    );
  }

  /** Subclasses answer their platform's calls, and pass the others on. */
  protected answerCall(call: Call): unknown {
    const { text, ...metadata } = this.environment.readClipboard();
    switch (call.call) {
      case "copyText":
        return this.environment.writeClipboard(call.text);
      case "readClipboardText":
        return text;
      case "readClipboardMetadata":
        return metadata;
      default:
        throw new Error(`Unknown call ${JSON.stringify(call)}`);
    }
  }
}
