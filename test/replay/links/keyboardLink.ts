import type { EventPayload, Host } from "@/schema/events";

import type { EditorEnvironment, EditorModel } from "../../editors/editorModel";
import type { CallHandler, Request, Response } from "../protocol";
import type { WallClock } from "../wallClock";

/** What a link needs from the simulated phone. */
export interface LinkEnvironment extends EditorEnvironment {
  getTraits(): Host;
  getWallClock(): WallClock;
  isKeyboardVisible(): boolean;
  readClipboard(): { text: string; changeToken: string; isSensitive: boolean };
  /** Until an engine gets the answer to a read. A controller does not use it. */
  getClipboardDelayMs(): number;
  writeClipboard(text: string): void;
  sendRequest(request: Request, answerCall?: CallHandler): Response;
}

/** Connects a runner, at one level, to the editor model of a host. */
export interface KeyboardLink {
  readonly editor: EditorModel;
  openKeyboard(): void;
  /** `timestamp` is when the input happened, at most the current time. */
  sendEvent(payload: EventPayload, timestamp: number): void;
}
