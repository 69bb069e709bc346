import type { Drawing, KeyDrawing } from "@/schema/drawing";

import type {
  CallHandler,
  EngineRequest,
  Request,
  Response,
  Runner,
} from "../replay/protocol";
import { TypeScriptRunner } from "../replay/typescriptRunner";
import { assertSameResponse } from "./differences";

/** Throws when a response of `candidate` differs from the TypeScript engine's. */
export class DifferentialEngineRunner implements Runner {
  private readonly reference = new TypeScriptRunner();

  constructor(private readonly candidate: Runner) {}

  sendRequest(request: EngineRequest) {
    const response = this.reference.sendRequest(request);
    assertSameResponse(response, this.candidate.sendRequest(request));
    return response;
  }

  close() {}
}

/** Restores the keys that a runner omits from a drawing when they are unchanged. */
const createKeyRestorer = () => {
  let keys: KeyDrawing[] = [];
  return (drawing: Drawing | null = null): Drawing | null => {
    if (drawing === null) return null;
    if (drawing.keys.length > 0) keys = drawing.keys;
    // The revision depends on how often a controller asks for the drawing.
    return { ...drawing, keys, keysRevision: 0 };
  };
};

/**
 * Replays the events that the controller of `candidate` makes into the
 * TypeScript engine, and throws when the results differ.
 */
export class DifferentialControllerRunner implements Runner {
  private readonly reference = new TypeScriptRunner();
  private readonly restoreReferenceKeys = createKeyRestorer();
  private readonly restoreCandidateKeys = createKeyRestorer();

  constructor(private readonly candidate: Runner) {}

  sendRequest(request: Request, answerCall?: CallHandler): Response {
    const actual = this.candidate.sendRequest(request, answerCall);
    const { events = [], wakeTime } = actual;
    const expected =
      "time" in request
        ? this.reference.sendEvents(events)
        : this.reference.sendRequest(request);
    assertSameResponse(
      // A controller's wake time includes timers of its own.
      {
        ...expected,
        events,
        wakeTime,
        drawing: this.restoreReferenceKeys(expected.drawing),
      },
      { ...actual, events, drawing: this.restoreCandidateKeys(actual.drawing) },
    );
    return actual;
  }

  close() {}
}
