import { parseArgs } from "node:util";

import { startRunner } from "../replay/runners";
import { fuzzEngines } from "./fuzzEngines";

const parseCount = (option: string, text: string) => {
  if (/^\d+$/.test(text)) return Number(text);
  throw new Error(`--${option} must be a non-negative integer, not "${text}"`);
};

try {
  const { values } = parseArgs({
    options: {
      engine: { type: "string", multiple: true, default: ["swift", "kotlin"] },
      events: { type: "string", default: "50000" },
      seed: { type: "string", default: "1" },
    },
  });
  const seed = parseCount("seed", values.seed);
  const minEventCount = parseCount("events", values.events);
  const candidates = new Map(
    [...new Set(values.engine)].map((engine) => [engine, startRunner(engine)]),
  );
  const eventCount = fuzzEngines(candidates, seed, minEventCount);
  console.log(
    `No difference in ${eventCount} events (seed ${seed}): ${values.engine.join(", ")}`,
  );
} catch (error) {
  console.error((error as Error).message);
  // A runner that has already started would keep the process alive.
  process.stderr.write("", () => process.exit(1));
}
