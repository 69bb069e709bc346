import { parseArgs } from "node:util";

import { LEVELS } from "../replay/protocol";
import { listHosts, parseLevel, startRunner } from "../replay/runners";
import { fuzzRunner } from "./fuzzRunner";

const parseCount = (option: string, text: string) => {
  if (/^\d+$/.test(text)) return Number(text);
  throw new Error(`--${option} must be a non-negative integer, not "${text}"`);
};

try {
  const { values } = parseArgs({
    options: {
      engine: { type: "string", multiple: true, default: ["swift", "kotlin"] },
      level: { type: "string", multiple: true, default: [...LEVELS] },
      events: { type: "string", default: "50000" },
      seed: { type: "string", default: "1" },
    },
  });
  const seed = parseCount("seed", values.seed);
  const minEventCount = parseCount("events", values.events);
  const levels = values.level.map(parseLevel);
  for (const engine of values.engine) {
    const runner = startRunner(engine);
    for (const level of levels) {
      console.log(`Fuzzing the ${engine} ${level} with seed ${seed}`);
      const hostNames = listHosts(engine, level);
      const options = { level, hostNames, seed, minEventCount };
      console.log(`No difference in ${fuzzRunner(runner, options)} events`);
    }
    runner.close();
  }
} catch (error) {
  console.error((error as Error).message);
  // A runner that has already started would keep the process alive.
  process.stderr.write("", () => process.exit(1));
}
