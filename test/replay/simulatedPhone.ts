import type { Drawing } from "@/schema/drawing";
import type { Effect } from "@/schema/effects";
import type { EventPayload, Host } from "@/schema/events";

import type { EditorOptions } from "../editors/editorOptions";
import { type Scheduler, TaskQueue } from "../editors/scheduler";
import { parseNotation, SimulatedField } from "../editors/simulatedField";
import { createMemoryStores } from "../standIns/memoryStore";
import { createHostTraits, type HostName, HOSTS } from "./hosts";
import { AndroidLink } from "./links/androidLink";
import { EngineLink } from "./links/engineLink";
import { IosLink } from "./links/iosLink";
import type { KeyboardLink, LinkEnvironment } from "./links/keyboardLink";
import type {
  CallHandler,
  Level,
  Request,
  Runner,
  StoreName,
  StoreWrite,
} from "./protocol";
import type { WallClock } from "./wallClock";

const DEFAULT_START_CLOCK: WallClock = {
  epochMs: Date.UTC(2027, 0, 1),
  utcOffsetMinutes: 0,
};
/** The time that the keyboard takes to appear, and that a host change takes. */
export const SETTLE_MS = 100;
const IDLE_TIMEOUT_MS = 3_600_000;

export interface PhoneOptions {
  hostName?: HostName;
  level?: Level;
  traits?: Partial<Host>;
  editor?: Partial<EditorOptions>;
}

const createLink = (
  environment: LinkEnvironment,
  hostName: HostName,
  level: Level,
): KeyboardLink => {
  if (level === "engine") return new EngineLink(environment, hostName);
  if (hostName === "ios") return new IosLink(environment);
  if (hostName === "android") return new AndroidLink(environment);
  throw new Error(`The host "${hostName}" has no controller`);
};

/** A platform, a host app and a clock around a runner. Time is simulated. */
export class SimulatedPhone implements Scheduler {
  readonly field: SimulatedField;
  /** Mirrors the runner's stores. */
  readonly stores = createMemoryStores();
  /** Every effect so far. */
  readonly effects: Effect[] = [];
  /** Every notice so far. */
  readonly notices: string[] = [];
  readonly clipboard = { text: "", changeCount: 0, isSensitive: false };
  readonly activePointerIds = new Set<number>();
  host: Host;
  /** Adding to it directly stalls the keyboard's process and the app alike. */
  time = 0;
  /** The wall clock when `time` is 0. */
  startClock = DEFAULT_START_CLOCK;
  /** Added to the wall clock; a negative value sets the clock back. */
  clockOffsetMs = 0;
  clipboardDelayMs = 0;
  wakeTime: number | null = null;
  isVisible = false;
  /** The last drawing, which remains after the keyboard hides. */
  drawing!: Drawing;
  private readonly tasks = new TaskQueue();
  private readonly link: KeyboardLink;

  constructor(
    private readonly runner: Runner,
    { hostName = "exact", level = "engine", traits, editor }: PhoneOptions,
  ) {
    this.field = new SimulatedField({
      ...HOSTS[hostName].editorOptions,
      ...editor,
    });
    this.host = createHostTraits(hostName, this.field.options, traits ?? {});
    this.link = createLink(this.createLinkEnvironment(), hostName, level);
    runner.sendRequest({ type: "reset", level });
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
    this.isVisible = true;
    this.link.openKeyboard();
    this.advanceTime(0);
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

  /** Sets the text and the cursor as the host app or a finger would. */
  setFieldText(notation: string) {
    const { value } = this.field;
    this.field.setText(notation);
    this.link.editor.announceChange(
      this.field.value === value ? "selection" : "text",
    );
    this.advanceTime(0);
  }

  /** Gives the focus to another field of the same app. */
  moveFocus(notation: string) {
    this.field.moveFocus(parseNotation(notation));
    this.link.editor.announceChange("focus");
    this.advanceTime(0);
  }

  /** The app handles no further call for `durationMs`. No time passes. */
  stallApp(durationMs: number) {
    this.link.editor.stallApp(durationMs);
  }

  /**
   * Sends `payload`, then the answers that its effects get without delay. Its
   * timestamp is `lateMs` in the past.
   */
  sendEvent(payload: EventPayload, lateMs = 0) {
    if (payload.type === "touchDown")
      this.activePointerIds.add(payload.pointerId);
    if (payload.type === "touchUp" || payload.type === "touchCancel")
      this.activePointerIds.delete(payload.pointerId);
    this.link.sendEvent(payload, this.time - lateMs);
    this.advanceTime(0);
  }

  scheduleTask(time: number, task: () => void) {
    this.tasks.addTask(time, task);
  }

  advanceTime(durationMs: number) {
    const endTime = this.time + durationMs;
    this.runTasksUntil(endTime);
    this.time = endTime;
  }

  /** Advances time until no timer runs and no message is in transit. */
  runUntilIdle() {
    this.runTasksUntil(this.time + IDLE_TIMEOUT_MS);
    if (this.nextTaskTime !== Infinity)
      throw new Error(`The phone is still busy after ${IDLE_TIMEOUT_MS} ms`);
  }

  private get nextTaskTime() {
    return Math.min(this.tasks.nextTime, this.wakeTime ?? Infinity);
  }

  private runTasksUntil(endTime: number) {
    while (this.nextTaskTime <= endTime) {
      const isWake = this.nextTaskTime !== this.tasks.nextTime;
      this.time = Math.max(this.time, this.nextTaskTime);
      if (isWake) this.link.sendEvent({ type: "wake" }, this.time);
      else this.tasks.runNextTask();
    }
  }

  private createLinkEnvironment(): LinkEnvironment {
    return {
      field: this.field,
      scheduler: this,
      getTraits: () => this.host,
      getWallClock: () => ({
        ...this.startClock,
        epochMs: this.startClock.epochMs + this.time + this.clockOffsetMs,
      }),
      isKeyboardVisible: () => this.isVisible,
      readClipboard: () => {
        const { changeCount, ...content } = this.clipboard;
        return { ...content, changeToken: String(changeCount) };
      },
      getClipboardDelayMs: () => this.clipboardDelayMs,
      writeClipboard: (text) => this.setClipboard(text),
      sendRequest: (request, answerCall) =>
        this.sendRequest(request, answerCall),
    };
  }

  private mirrorWrite({ store, key, value }: StoreWrite) {
    const { entries } = this.stores[store];
    if (value === null) entries.delete(key);
    else entries.set(key, value);
  }

  private sendRequest(request: Request, answerCall?: CallHandler) {
    const response = this.runner.sendRequest(request, answerCall);
    const { effects, writes, wakeTime, drawing } = response;
    // Native encoders omit null values.
    this.wakeTime = wakeTime ?? null;
    if (drawing) this.showDrawing(drawing);
    for (const write of writes) this.mirrorWrite(write);
    for (const effect of effects) {
      this.effects.push(effect);
      if (effect.type === "dismiss" || effect.type === "nextKeyboard")
        this.scheduleTask(this.time, () => this.closeKeyboard());
    }
    return response;
  }

  private showDrawing({ keys, notice = null, ...rest }: Drawing) {
    if (notice !== null && notice !== this.drawing?.notice)
      this.notices.push(notice);
    this.drawing = {
      ...rest,
      notice,
      keys: keys.length > 0 ? keys : this.drawing.keys,
    };
  }
}
