import { KEYBOARD_RESOURCES } from "@/keyboard/config/resources";
import { Engine } from "@/keyboard/engine/engine";
import type { Effect } from "@/schema/effects";
import type { EngineEvent } from "@/schema/events";

import { intlGraphemes } from "../standIns/graphemes";
import { createMemoryStores } from "../standIns/memoryStore";
import type { EngineRequest, Response, Runner, StoreWrite } from "./protocol";

/** Runs at the engine level only. */
export class TypeScriptRunner implements Runner {
  private stores = createMemoryStores();
  private writes: StoreWrite[] = [];
  private sentRevision = 0;
  private engine = this.createEngine();

  sendRequest(request: EngineRequest): Response {
    return this.createResponse(this.applyRequest(request));
  }

  /** Handles all the events of one turn of a controller. */
  sendEvents(events: EngineEvent[]): Response {
    return this.createResponse(
      events.flatMap((event) => this.engine.handleEvent(event)),
    );
  }

  private createResponse(effects: Effect[]): Response {
    const drawing = this.engine.getDrawing();
    if (drawing !== null) {
      if (drawing.keysRevision === this.sentRevision) drawing.keys = [];
      this.sentRevision = drawing.keysRevision;
    }
    return {
      effects,
      writes: this.writes.splice(0),
      wakeTime: this.engine.getWakeTime(),
      drawing,
    };
  }

  /** Returns `Measurement.durationsMs`. */
  timeEvents(events: EngineEvent[]) {
    const durationsMs = events.map((event) => {
      const startMs = performance.now();
      this.engine.handleEvent(event);
      this.engine.getWakeTime();
      this.engine.getDrawing();
      return performance.now() - startMs;
    });
    this.writes = [];
    return durationsMs;
  }

  close() {}

  private applyRequest(request: EngineRequest) {
    switch (request.type) {
      case "reset":
        this.stores = createMemoryStores();
        this.sentRevision = 0;
        this.engine = this.createEngine();
        return [];
      case "setEntry": {
        const { entries } = this.stores[request.store];
        if (request.value === null) entries.delete(request.key);
        else entries.set(request.key, request.value);
        return [];
      }
      case "setFailures":
        this.stores[request.store].readFailureCount = request.readCount;
        this.stores[request.store].writeFailureCount = request.writeCount;
        return [];
      default:
        return this.engine.handleEvent(request);
    }
  }

  private createEngine() {
    for (const store of ["shared", "local"] as const) {
      this.stores[store].onWrite = (key, value) =>
        this.writes.push({ store, key, value });
    }
    return new Engine({
      sharedStore: this.stores.shared,
      localStore: this.stores.local,
      graphemes: intlGraphemes,
      resources: KEYBOARD_RESOURCES,
    });
  }
}
