import type { Request, Response, Runner } from "../replay/protocol";
import { TypeScriptRunner } from "../replay/typescriptRunner";
import { compareResponses } from "./differences";

const RECENT_REQUEST_COUNT = 25;

/** Throws when a candidate's response differs from the TypeScript engine's. */
export class DifferentialRunner implements Runner {
  /** Excludes the requests that only set up the stores. */
  eventCount = 0;
  readonly recentRequests: Request[] = [];
  private readonly reference = new TypeScriptRunner();

  constructor(private readonly candidates: Map<string, Runner>) {}

  sendRequest(request: Request): Response {
    if ("time" in request) this.eventCount += 1;
    this.recentRequests.push(request);
    if (this.recentRequests.length > RECENT_REQUEST_COUNT)
      this.recentRequests.shift();

    const response = this.reference.sendRequest(request);
    for (const [engine, runner] of this.candidates) {
      const difference = compareResponses(
        response,
        runner.sendRequest(request),
      );
      if (difference === null) continue;
      const { path, expected, actual } = difference;
      throw new Error(
        `${engine}: response${path} is ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`,
      );
    }
    return response;
  }

  close() {
    for (const runner of this.candidates.values()) runner.close();
  }
}
