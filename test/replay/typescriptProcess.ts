import { createInterface } from "node:readline";

import type { EngineRequest, Measurement, MeasureRequest } from "./protocol";
import type { TypeScriptRunner } from "./typescriptRunner";

// The TypeScript engine as a runner process. Start Node with --expose-gc.

/** Null until the first `EngineRequest`, so that an empty process can be measured. */
let runner: TypeScriptRunner | null = null;
let configLoadMs = 0;

const loadRunner = async () => {
  const startMs = performance.now();
  await import("@/keyboard/config/resources");
  configLoadMs = performance.now() - startMs;
  const { TypeScriptRunner } = await import("./typescriptRunner");
  return new TypeScriptRunner();
};

const measureEvents = ({ events }: MeasureRequest): Measurement => {
  // A collection after every request would keep GC pauses out of the timings.
  if (events.length === 0) gc!();
  return {
    durationsMs: runner?.timeEvents(events) ?? [],
    configLoadMs,
    memoryBytes: process.memoryUsage().heapUsed,
  };
};

const serveRequests = async () => {
  for await (const line of createInterface({ input: process.stdin })) {
    const request: EngineRequest | MeasureRequest = JSON.parse(line);
    if (request.type === "measure") {
      console.log(JSON.stringify(measureEvents(request)));
    } else {
      runner ??= await loadRunner();
      console.log(JSON.stringify(runner.sendRequest(request)));
    }
  }
};

void serveRequests();
