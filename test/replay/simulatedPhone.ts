import type { Drawing } from "@/schema/drawing";
import type { Effect } from "@/schema/effects";
import type { EventPayload, Host } from "@/schema/events";

import { createMemoryStores } from "../standIns/memoryStore";
import { type HostName, HOSTS, UNREADABLE_REPORT } from "./hosts";
import type { Runner, StoreName, StoreWrite } from "./protocol";
import { SimulatedField } from "./simulatedField";

const START_EPOCH_MS = Date.UTC(2027, 0, 1);
/** The time that the keyboard takes to appear, and that a host change takes. */
export const SETTLE_MS = 100;

/** A shell, a host app and a clock around an engine. Time is simulated. */
export class SimulatedPhone {
  readonly field = new SimulatedField();
  /** Mirrors the runner's stores. */
  readonly stores = createMemoryStores();
  /** Every effect so far. */
  readonly effects: Effect[] = [];
  readonly clipboard = { text: "", changeCount: 0, isSensitive: false };
  host: Host;
  time = 0;
  /** Added to the wall clock; a negative value sets the clock back. */
  clockOffsetMs = 0;
  reportDelayMs: number;
  wakeTime: number | null = null;
  isVisible = false;
  /** The last drawing, which remains after the keyboard hides. */
  drawing!: Drawing;
  private scheduledEvents: { time: number; payload: EventPayload }[] = [];

  constructor(
    private readonly runner: Runner,
    private readonly hostName: HostName = "exact",
    traits: Partial<Host> = {},
  ) {
    this.host = { ...HOSTS[hostName].traits, ...traits };
    this.reportDelayMs = HOSTS[hostName].reportDelayMs;
    runner.sendRequest({ type: "reset" });
  }

  setEntry(store: StoreName, key: string, value: string | null) {
    this.mirrorWrite({ store, key, value });
    this.runner.sendRequest({ type: "setEntry", store, key, value });
  }

  setFailures(store: StoreName, readCount: number, writeCount: number) {
    this.runner.sendRequest({
      type: "setFailures",
      store,
      readCount,
      writeCount,
    });
  }

  setClipboard(text: string, isSensitive = false) {
    Object.assign(this.clipboard, {
      text,
      isSensitive,
      changeCount: this.clipboard.changeCount + 1,
    });
  }

  openKeyboard() {
    this.scheduledEvents = [];
    this.isVisible = true;
    this.scheduleReport();
    const epochMs = START_EPOCH_MS + this.time + this.clockOffsetMs;
    this.sendEvent({ type: "open", host: this.host, epochMs });
  }

  closeKeyboard() {
    this.isVisible = false;
    this.sendEvent({ type: "close" });
  }

  /** Hides and shows the keyboard, then waits for it to appear. */
  reopenKeyboard() {
    this.closeKeyboard();
    this.openKeyboard();
    this.advanceTime(SETTLE_MS);
  }

  changeHost(traits: Partial<Host>) {
    this.host = { ...this.host, ...traits };
    this.sendEvent({ type: "hostChange", host: this.host });
  }

  /** Sets the text and the cursor as the host app would. */
  setFieldText(notation: string) {
    this.field.setText(notation);
    this.scheduleReport();
    this.advanceTime(0);
  }

  /** Sends `payload`, then the answers that its effects get without delay. */
  sendEvent(payload: EventPayload) {
    this.deliverEvent(payload);
    this.advanceTime(0);
  }

  advanceTime(durationMs: number) {
    const endTime = this.time + durationMs;
    for (;;) {
      const eventTime = this.scheduledEvents[0]?.time ?? Infinity;
      const nextTime = Math.min(eventTime, this.wakeTime ?? Infinity);
      if (nextTime > endTime) break;
      this.time = Math.max(this.time, nextTime);
      this.deliverEvent(
        eventTime === nextTime
          ? this.scheduledEvents.shift()!.payload
          : { type: "wake" },
      );
    }
    this.time = endTime;
  }

  createReport() {
    const isUnreadable =
      this.host.fieldKind === "terminal" && this.host.acceptsKeyEvents;
    return isUnreadable
      ? UNREADABLE_REPORT
      : HOSTS[this.hostName].createReport(this.field);
  }

  private scheduleEvent(payload: EventPayload, delayMs = 0) {
    this.scheduledEvents.push({ time: this.time + delayMs, payload });
    this.scheduledEvents.sort((first, second) => first.time - second.time);
  }

  private scheduleReport() {
    const report = this.createReport();
    this.scheduleEvent({ type: "fieldReport", report }, this.reportDelayMs);
  }

  private mirrorWrite({ store, key, value }: StoreWrite) {
    if (value === null) this.stores[store].remove(key);
    else this.stores[store].set(key, value);
  }

  private deliverEvent(payload: EventPayload) {
    const { effects, writes, wakeTime, drawing } = this.runner.sendRequest({
      ...payload,
      time: this.time,
    });
    this.wakeTime = wakeTime;
    if (drawing !== null) {
      this.drawing =
        drawing.keys.length > 0
          ? drawing
          : { ...drawing, keys: this.drawing.keys };
    }
    for (const write of writes) this.mirrorWrite(write);
    this.effects.push(...effects);
    const editResults = effects.map((effect) => this.applyEffect(effect));
    if (editResults.includes(true)) this.scheduleReport();
  }

  /** Returns whether the effect calls for a field report. */
  private applyEffect(effect: Effect): boolean {
    const { text, changeCount, isSensitive } = this.clipboard;
    switch (effect.type) {
      case "sendKey":
        if (effect.key === "delete" && !effect.ctrl && !effect.alt) {
          this.field.applyEffect({ type: "backspace" });
        }
        return true;
      case "copy":
        this.setClipboard(effect.text);
        return false;
      case "readClipboardText":
        this.scheduleEvent({
          type: "clipboardText",
          purpose: effect.purpose,
          text,
        });
        return false;
      case "readClipboardMetadata":
        this.scheduleEvent({
          type: "clipboardMetadata",
          purpose: effect.purpose,
          changeToken: String(changeCount),
          isSensitive,
        });
        return false;
      case "dismiss":
      case "nextKeyboard":
        this.isVisible = false;
        this.scheduleEvent({ type: "close" });
        return false;
      default:
        return this.field.applyEffect(effect);
    }
  }
}
