import { isFieldEffect } from "@/keyboard/view/fieldText";
import type { Effect } from "@/schema/effects";
import type { EventPayload } from "@/schema/events";

import type { FieldAdapter } from "../../editors/adapters/fieldAdapter";
import { type HostName, HOSTS } from "../hosts";
import type { KeyboardLink, LinkEnvironment } from "./keyboardLink";

/** Runs a bare engine on an editor model, through the host's adapter. */
export class EngineLink implements KeyboardLink {
  private readonly adapter: FieldAdapter;
  private openCount = 0;

  constructor(
    private readonly environment: LinkEnvironment,
    hostName: HostName,
  ) {
    this.adapter = HOSTS[hostName].createAdapter({
      ...environment,
      sendEvent: (payload) => {
        if (environment.isKeyboardVisible()) this.deliverEvent(payload);
      },
      reopenEngine: () => {
        if (environment.isKeyboardVisible()) this.openEngine();
      },
    });
  }

  get editor() {
    return this.adapter.editor;
  }

  openKeyboard() {
    this.adapter.connect();
    this.openEngine();
  }

  sendEvent(payload: EventPayload, timestamp: number) {
    if (payload.type === "touchDown" || payload.type === "activateKey")
      this.adapter.prepareKeyPress?.();
    this.deliverEvent(payload, timestamp);
  }

  private openEngine() {
    const { getTraits, getWallClock } = this.environment;
    this.openCount += 1;
    this.deliverEvent({
      type: "open",
      host: getTraits(),
      ...getWallClock(),
    });
  }

  private deliverEvent(
    payload: EventPayload,
    time = this.environment.scheduler.time,
  ) {
    const { effects } = this.environment.sendRequest({ ...payload, time });
    const fieldEffects = effects.filter(isFieldEffect);
    if (fieldEffects.length > 0) this.adapter.applyEffects(fieldEffects);
    for (const effect of effects) this.applyClipboardEffect(effect);
  }

  private applyClipboardEffect(effect: Effect) {
    const { text, ...metadata } = this.environment.readClipboard();
    switch (effect.type) {
      case "copy":
        return this.environment.writeClipboard(effect.text);
      case "readClipboardText":
        return this.sendAnswer({ ...effect, type: "clipboardText", text });
      case "readClipboardMetadata":
        return this.sendAnswer({
          ...effect,
          ...metadata,
          type: "clipboardMetadata",
        });
    }
  }

  /** Drops an answer that arrives after its field has lost the keyboard. */
  private sendAnswer(payload: EventPayload) {
    const { scheduler, getClipboardDelayMs } = this.environment;
    const { openCount } = this;
    scheduler.scheduleTask(scheduler.time + getClipboardDelayMs(), () => {
      if (openCount === this.openCount) this.deliverEvent(payload);
    });
  }
}
