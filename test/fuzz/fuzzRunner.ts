import type { HostName } from "../replay/hosts";
import type { Level, Request, Runner } from "../replay/protocol";
import { runDeliverySession } from "./deliverySession";
import {
  DifferentialControllerRunner,
  DifferentialEngineRunner,
} from "./differentialRunners";
import { Random } from "./random";
import { runRandomSession } from "./session";

const RECENT_REQUEST_COUNT = 25;
const DELIVERY_SESSION_PROBABILITY = 0.4;

interface FuzzOptions {
  level: Level;
  hostNames: readonly HostName[];
  seed: number;
  minEventCount: number;
}

/**
 * Compares `candidate` with the TypeScript engine on random sessions. Returns
 * the event count, or throws on a difference.
 */
export const fuzzRunner = (
  candidate: Runner,
  { level, hostNames, seed, minEventCount }: FuzzOptions,
) => {
  const differential: Runner =
    level === "engine"
      ? new DifferentialEngineRunner(candidate)
      : new DifferentialControllerRunner(candidate);
  const recentRequests: Request[] = [];
  let eventCount = 0;
  const runner: Runner = {
    sendRequest: (request, answerCall) => {
      if ("time" in request) eventCount += 1;
      recentRequests.push(request);
      if (recentRequests.length > RECENT_REQUEST_COUNT) recentRequests.shift();
      return differential.sendRequest(request, answerCall);
    },
    close: () => {},
  };

  const random = new Random(seed);
  try {
    while (eventCount < minEventCount) {
      const hostName = random.pickItem(hostNames);
      const checksDelivery =
        level === "controller" &&
        random.getBoolean(DELIVERY_SESSION_PROBABILITY);
      if (checksDelivery) runDeliverySession(random, runner, hostName);
      else runRandomSession(random, runner, hostName, level);
    }
    return eventCount;
  } catch (cause) {
    const lines = [
      `Seed ${seed} failed at event ${eventCount}. Last requests:`,
      ...recentRequests.map((request) => JSON.stringify(request)),
      (cause as Error).message,
    ];
    throw new Error(lines.join("\n"), { cause });
  }
};
