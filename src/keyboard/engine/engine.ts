import { createAction } from "./commands/action";
import { handleClipboardMetadata, recordClip } from "./commands/clipboard";
import { drainQueue, enqueueAction } from "./commands/queue";
import { DrawingCache } from "./drawing/drawingCache";
import type { Drawing } from "./drawing/types";
import type { Effect } from "./effects";
import type { ClipboardPurpose, EngineEvent } from "./events";
import { expectEcho, expireEchoes, handleReport } from "./field/reports";
import { changeHost, openKeyboard } from "./lifecycle";
import type { EngineDependencies, KeyboardState } from "./state";
import {
  activateKey,
  handleTouchCancel,
  handleTouchDown,
  handleTouchMove,
  handleTouchUp,
} from "./touch/gestures";
import { advanceHold } from "./touch/holds";

const handleClipboardText = (
  state: KeyboardState,
  purpose: ClipboardPurpose,
  text: string,
): void => {
  if (purpose === "capture") recordClip(state, text);
  else enqueueAction(state, createAction("insertText", state.time, text));
};

const dispatchEvent = (state: KeyboardState, event: EngineEvent): void => {
  switch (event.type) {
    case "open":
    case "close":
      return;
    case "hostChange":
      return changeHost(state, event.host);
    case "touchDown":
      return handleTouchDown(state, event.pointerId, event);
    case "touchMove":
      return handleTouchMove(state, event.pointerId, event);
    case "touchUp":
      return handleTouchUp(state, event.pointerId, event);
    case "touchCancel":
      return handleTouchCancel(state, event.pointerId);
    case "activateKey":
      return activateKey(state, event.keyId, event.actionIndex);
    case "fieldReport":
      return handleReport(state, event.report);
    case "clipboardText":
      return handleClipboardText(state, event.purpose, event.text);
    case "clipboardMetadata":
      return handleClipboardMetadata(
        state,
        event.purpose,
        event.changeToken,
        event.isSensitive,
      );
    case "wake":
      return advanceHold(state);
  }
};

/**
 * The keyboard's rules: events go in and effects come out. It reads no clock
 * and starts no timer, so the same events and stores give the same result.
 */
export class Engine {
  /** Null while the keyboard is hidden, so no typed text outlives it. */
  private state: KeyboardState | null = null;
  private readonly drawingCache = new DrawingCache();

  constructor(private readonly dependencies: EngineDependencies) {}

  handleEvent(event: EngineEvent): Effect[] {
    if (event.type === "open") {
      this.state = openKeyboard(
        this.dependencies,
        event.host,
        event.time,
        event.epochMs,
      );
    } else if (event.type === "close") {
      this.state = null;
      this.drawingCache.clear();
    }
    const { state } = this;
    if (state === null) return [];

    // A touch carries its hardware timestamp, which can precede the last wake.
    state.time = Math.max(state.time, event.time);
    expireEchoes(state);
    dispatchEvent(state, event);
    drainQueue(state);
    expectEcho(state);
    return state.effects.splice(0);
  }

  /** Returns when the shell must send `wake`. Ask again after every event. */
  getWakeTime(): number | null {
    if (this.state === null) return null;
    const { field, time, touch } = this.state;
    const holdTime = touch?.holdTime ?? null;
    if (field.continuation === null) return holdTime;
    return Math.min(holdTime ?? Infinity, Math.max(time, field.echoDeadline));
  }

  /** Returns null while the keyboard is hidden. */
  getDrawing(): Drawing | null {
    return this.state === null
      ? null
      : this.drawingCache.getDrawing(this.state);
  }
}
