import type { ClickSound } from "@/schema/keyboardConfig";
import type { Drawing } from "@/schema/drawing";
import type { Effect } from "@/schema/effects";
import { Engine } from "@/keyboard/engine/engine";
import type { EngineEvent, EventPayload, Host } from "@/schema/events";
import type { EngineDependencies } from "@/keyboard/engine/environment";
import type { Touch } from "@/keyboard/engine/touch/types";
import type { Clipboard } from "@/services/clipboard";
import type { Haptics } from "@/services/haptics";

import { isFieldEffect } from "./fieldText";
import type { TextTarget } from "./textTarget";
import { readWallClock } from "./wallClock";

/** A finished gesture on a key. */
export interface KeyGesture {
  keyId: string;
  /** Null if a screen reader activated the key. */
  mode: Touch["mode"] | null;
  /** The keyboard after the gesture. */
  drawing: Drawing;
}

/** The receivers of the effects that do not concern the field. */
export interface KeyboardOutputs {
  clipboard: Clipboard;
  haptics: Haptics;
  onClick?: (sound: ClickSound) => void;
  onDismiss?: () => void;
  onNextKeyboard?: () => void;
  /** Called after the effects of the gesture have been applied. */
  onGesture?: (gesture: KeyGesture) => void;
}

/** The link to one field, from `open` to `close`. */
interface Connection {
  readonly target: TextTarget;
  host: Host;
  unsubscribe?: () => void;
}

const isSameHost = (first: Host, second: Host): boolean =>
  (Object.keys(first) as (keyof Host)[]).every(
    (name) => first[name] === second[name],
  );

/** A clipboard call rejects when the user denies it; the text stays as it is. */
const ignoreRejection = (): void => {};

/** Runs an engine: supplies its clock and timer, and applies its effects. */
export class KeyboardController {
  private readonly engine: Engine;
  private readonly listeners = new Set<() => void>();
  private connection: Connection | null = null;
  private drawing: Drawing | null = null;
  private wakeTimer: ReturnType<typeof setTimeout> | undefined;
  /** The event being handled, then the events that its effects have caused. */
  private readonly eventQueue: EngineEvent[] = [];

  constructor(
    dependencies: EngineDependencies,
    private outputs: KeyboardOutputs,
  ) {
    this.engine = new Engine(dependencies);
  }

  /** Returns null while the keyboard is closed. */
  readonly getDrawing = (): Drawing | null => this.drawing;

  readonly addDrawingListener = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setOutputs(outputs: KeyboardOutputs): void {
    this.outputs = outputs;
  }

  open(target: TextTarget, host: Host): void {
    const connection: Connection = { target, host };
    this.connection = connection;
    this.dispatchEvent({ type: "open", host, ...readWallClock() });
    connection.unsubscribe = target.connect((payload) =>
      // A synchronous report takes the time of the event that caused it.
      this.dispatchEvent(payload, this.eventQueue[0]?.time),
    );
  }

  close(): void {
    this.connection?.unsubscribe?.();
    this.connection = null;
    this.dispatchEvent({ type: "close" });
  }

  setHost(host: Host): void {
    const { connection } = this;
    if (connection === null || isSameHost(connection.host, host)) return;
    connection.host = host;
    this.dispatchEvent({ type: "hostChange", host });
  }

  /** `time` is on the clock of `performance.now`. */
  sendEvent(payload: EventPayload, time?: number): void {
    if (payload.type === "touchDown" || payload.type === "activateKey") {
      this.connection?.target.prepareKeyPress?.();
    }
    const touch = this.engine.getTouch();
    this.dispatchEvent(payload, time);
    if (touch !== null && touch !== this.engine.getTouch())
      this.reportGesture(touch.key.id, touch.mode);
    if (payload.type === "activateKey") this.reportGesture(payload.keyId, null);
  }

  private reportGesture(keyId: string, mode: KeyGesture["mode"]): void {
    const { drawing } = this;
    if (drawing !== null) this.outputs.onGesture?.({ keyId, mode, drawing });
  }

  /** A loop, since one command can take thousands of synchronous reports. */
  private dispatchEvent(payload: EventPayload, time = performance.now()): void {
    const { eventQueue } = this;
    eventQueue.push({ ...payload, time });
    if (eventQueue.length > 1) return;
    try {
      while (eventQueue.length > 0) {
        this.applyEffects(this.engine.handleEvent(eventQueue[0]));
        eventQueue.shift();
      }
    } finally {
      // After an exception, a non-empty queue would block every later event.
      eventQueue.length = 0;
    }
    this.scheduleWake();
    this.drawing = this.engine.getDrawing();
    for (const listener of this.listeners) listener();
  }

  private applyEffects(effects: Effect[]): void {
    const fieldEffects = effects.filter(isFieldEffect);
    if (fieldEffects.length > 0) {
      this.connection?.target.applyEffects(fieldEffects);
    }
    for (const effect of effects) this.applyOutputEffect(effect);
  }

  private applyOutputEffect(effect: Effect): void {
    const { clipboard, haptics, onClick, onDismiss, onNextKeyboard } =
      this.outputs;
    switch (effect.type) {
      case "copy":
        clipboard.setText(effect.text).catch(ignoreRejection);
        return;
      case "readClipboardText":
        return this.sendResponse(
          clipboard.getText().then((text) => ({
            type: "clipboardText",
            purpose: effect.purpose,
            text,
          })),
        );
      case "readClipboardMetadata":
        return this.sendResponse(
          clipboard.getMetadata().then((metadata) => ({
            type: "clipboardMetadata",
            purpose: effect.purpose,
            ...metadata,
          })),
        );
      case "haptic":
        return haptics.playImpact();
      case "click":
        return onClick?.(effect.sound);
      case "dismiss":
        return onDismiss?.();
      case "nextKeyboard":
        return onNextKeyboard?.();
    }
  }

  /** Drops a response that arrives after its field has lost the keyboard. */
  private sendResponse(response: Promise<EventPayload>): void {
    const { connection } = this;
    response.then((payload) => {
      if (connection === this.connection) this.sendEvent(payload);
    }, ignoreRejection);
  }

  private scheduleWake(): void {
    clearTimeout(this.wakeTimer);
    const wakeTime = this.engine.getWakeTime();
    if (wakeTime === null) return;
    this.wakeTimer = setTimeout(
      () => this.sendEvent({ type: "wake" }),
      Math.ceil(wakeTime - performance.now()),
    );
  }
}
