import { fuzzEngines } from "../fuzz/fuzzEngines";
import { describeScenarios } from "../replay/describeScenarios";
import { startRunner } from "../replay/runners";

const ENGINES = ["swift", "kotlin"];
const SEED = 1;
const EVENT_COUNT = 50_000;

for (const engine of ENGINES) describeScenarios(engine);

test("the native engines match the TypeScript engine on random events", () => {
  const runners = new Map(
    ENGINES.map((engine) => [engine, startRunner(engine)]),
  );
  expect(() => fuzzEngines(runners, SEED, EVENT_COUNT)).not.toThrow();
});
