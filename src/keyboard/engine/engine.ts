import type { Drawing } from "@/schema/drawing";
import type { Effect } from "@/schema/effects";
import type { EngineEvent } from "@/schema/events";

import { DrawingCache } from "./drawing/drawingCache";
import type { EngineDependencies } from "./environment";
import { changeHost, type EngineState, openKeyboard } from "./lifecycle";
import { expireClips } from "./storage/clipActions";
import type { Touch } from "./touch/types";

const POINTER_PHASES = {
  touchDown: "down",
  touchMove: "move",
  touchUp: "up",
} as const;

const dispatchEvent = (state: EngineState, event: EngineEvent): void => {
  const { touchHandler } = state;
  const { time } = event;
  switch (event.type) {
    case "hostChange":
      return changeHost(state, event.host);
    case "touchDown":
    case "touchMove":
    case "touchUp":
      return touchHandler.handlePointer({
        phase: POINTER_PHASES[event.type],
        pointerId: event.pointerId,
        point: { x: event.x, y: event.y },
        time,
      });
    case "touchCancel":
      return touchHandler.handlePointer({
        phase: "cancel",
        pointerId: event.pointerId,
        time,
      });
    case "activateKey":
      return touchHandler.activateKey(event.keyId, event.actionIndex, time);
    case "wake":
      return touchHandler.handleWake(time);
  }
};

/**
 * The keyboard's rules: events go in and effects come out. It reads no clock
 * and starts no timer, so the same events and stores give the same result.
 */
export class Engine {
  /** Null while the keyboard is hidden, so no typed text outlives it. */
  private state: EngineState | null = null;
  private readonly drawingCache = new DrawingCache();

  constructor(private readonly dependencies: EngineDependencies) {}

  handleEvent(event: EngineEvent): Effect[] {
    if (event.type === "open") {
      this.state = openKeyboard(
        this.dependencies,
        event.host,
        event.time,
        event.epochMs,
        event.utcOffsetMinutes,
      );
    }
    const { state } = this;
    if (state === null) return [];

    const { environment, fieldTarget, output, panels } = state.keyboard;
    // A touch carries its hardware timestamp, which can precede the last wake.
    environment.time = Math.max(environment.time, event.time);
    if (event.type === "close") {
      expireClips(environment);
      this.state = null;
      this.drawingCache.clear();
      return [];
    }
    fieldTarget.beginEvent(event);
    dispatchEvent(state, event);
    fieldTarget.finishEvent();
    panels.followInputTarget();
    return output.effects.splice(0);
  }

  /** Returns when the controller must send `wake`. Ask again after every event. */
  getWakeTime(): number | null {
    if (this.state === null) return null;
    const { keyboard, touchHandler } = this.state;
    const times = [
      touchHandler.getWakeTime(),
      keyboard.fieldTarget.getWakeTime(),
    ].filter((time) => time !== null);
    return times.length === 0 ? null : Math.min(...times);
  }

  /** Returns the touch in progress. Only the app's exercises use it. */
  getTouch(): Readonly<Touch> | null {
    return this.state?.touchHandler.touch ?? null;
  }

  /** Returns null while the keyboard is hidden. */
  getDrawing(): Drawing | null {
    if (this.state === null) return null;
    const { keyboard, touchHandler } = this.state;
    return this.drawingCache.getDrawing(keyboard, touchHandler.touch);
  }
}
