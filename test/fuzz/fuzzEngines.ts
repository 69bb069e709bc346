import type { Runner } from "../replay/protocol";
import { DifferentialRunner } from "./differentialRunner";
import { Random } from "./random";
import { runRandomSession } from "./session";

/**
 * Compares `candidates` with the TypeScript engine on at least `minEventCount`
 * events, then closes them. Returns the event count, or throws on a difference.
 */
export const fuzzEngines = (
  candidates: Map<string, Runner>,
  seed: number,
  minEventCount: number,
) => {
  const random = new Random(seed);
  const runner = new DifferentialRunner(candidates);
  try {
    while (runner.eventCount < minEventCount) runRandomSession(random, runner);
    return runner.eventCount;
  } catch (cause) {
    const lines = [
      `Seed ${seed} failed at event ${runner.eventCount}. Last requests:`,
      ...runner.recentRequests.map((request) => JSON.stringify(request)),
      (cause as Error).message,
    ];
    throw new Error(lines.join("\n"), { cause });
  } finally {
    runner.close();
  }
};
