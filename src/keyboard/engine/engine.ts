import { DrawingCache } from "./drawing/drawingCache";
import type { Drawing } from "@/schema/drawing";
import type { Effect } from "@/schema/effects";
import type { EngineEvent } from "@/schema/events";
import { changeHost, openKeyboard } from "./lifecycle";
import type { EngineDependencies } from "./environment";
import type { KeyboardState } from "./state";
import {
  activateKey,
  handleTouchCancel,
  handleTouchDown,
  handleTouchMove,
  handleTouchUp,
} from "./touch/gestures";
import { advanceHold } from "./touch/holds";

const dispatchEvent = (state: KeyboardState, event: EngineEvent): void => {
  switch (event.type) {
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
    state.environment.time = Math.max(state.environment.time, event.time);
    state.fieldTarget.beginEvent(event);
    dispatchEvent(state, event);
    state.fieldTarget.finishEvent();
    return state.output.effects.splice(0);
  }

  /** Returns when the shell must send `wake`. Ask again after every event. */
  getWakeTime(): number | null {
    if (this.state === null) return null;
    const { fieldTarget, touch } = this.state;
    const times = [touch?.holdTime ?? null, fieldTarget.getWakeTime()].filter(
      (time) => time !== null,
    );
    return times.length === 0 ? null : Math.min(...times);
  }

  /** Returns null while the keyboard is hidden. */
  getDrawing(): Drawing | null {
    return this.state === null
      ? null
      : this.drawingCache.getDrawing(this.state);
  }
}
