import type { ClickSound } from "@/schema/keyboardConfig";
import type { Drawing } from "@/schema/drawing";
import type { Effect } from "@/schema/effects";
import { Engine } from "@/keyboard/engine/engine";
import type { EventPayload, FieldReport, Host } from "@/schema/events";
import type { EngineDependencies } from "@/keyboard/engine/environment";
import type { Clipboard } from "@/services/clipboard";
import type { Haptics } from "@/services/haptics";

import type { TextTarget } from "./textTarget";

/** The receivers of the effects that do not concern the field. */
export interface KeyboardOutputs {
  clipboard: Clipboard;
  haptics: Haptics;
  onClick?: (sound: ClickSound) => void;
  onDismiss?: () => void;
  onNextKeyboard?: () => void;
}

/** The link to one field, from `open` to `close`. */
interface Connection {
  readonly target: TextTarget;
  readonly unsubscribe: () => void;
  host: Host;
  lastReport: FieldReport | null;
}

const FIELD_EFFECT_TYPES = new Set<Effect["type"]>([
  "insert",
  "erase",
  "eraseSelection",
  "backspace",
  "move",
  "collapseSelection",
  "performReturnAction",
  "sendKey",
]);

const isShallowEqual = <Value extends object>(
  first: Value,
  second: Value,
): boolean =>
  (Object.keys(first) as (keyof Value)[]).every(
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
  private isEditing = false;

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
    const unsubscribe = target.addChangeListener(() => this.syncField());
    this.connection = { target, unsubscribe, host, lastReport: null };
    this.dispatchEvent({ type: "open", host, epochMs: Date.now() });
    this.syncField();
  }

  close(): void {
    this.connection?.unsubscribe();
    this.connection = null;
    this.dispatchEvent({ type: "close" });
  }

  setHost(host: Host): void {
    const { connection } = this;
    if (connection === null || isShallowEqual(connection.host, host)) return;
    connection.host = host;
    this.dispatchEvent({ type: "hostChange", host });
  }

  /**
   * Sends `payload` after any change that the target has not announced yet.
   * `time` is on the clock of `performance.now`.
   */
  sendEvent(payload: EventPayload, time = performance.now()): void {
    this.syncField();
    this.dispatchEvent(payload, time);
  }

  private syncField(): void {
    const { connection } = this;
    if (connection === null || this.isEditing) return;
    const { target, lastReport } = connection;
    if (
      lastReport === null ||
      !isShallowEqual(lastReport, target.getReport())
    ) {
      this.reportField(connection, performance.now());
    }
  }

  private reportField(connection: Connection, time: number): void {
    const report = connection.target.getReport();
    connection.lastReport = report;
    this.dispatchEvent({ type: "fieldReport", report }, time);
  }

  private dispatchEvent(payload: EventPayload, time = performance.now()): void {
    const effects = this.engine.handleEvent({ ...payload, time });
    this.editField(
      effects.filter(({ type }) => FIELD_EFFECT_TYPES.has(type)),
      time,
    );
    for (const effect of effects) this.applyOutputEffect(effect);
    this.scheduleWake();
    this.drawing = this.engine.getDrawing();
    for (const listener of this.listeners) listener();
  }

  private editField(effects: Effect[], time: number): void {
    const { connection } = this;
    if (connection === null || effects.length === 0) return;
    this.isEditing = true;
    connection.target.applyEffects(effects);
    this.isEditing = false;
    // A Return action may have moved the focus to another field.
    if (connection === this.connection) this.reportField(connection, time);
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
