import { describeTextSafety } from "../engine/describeTextSafety";
import { fuzzRunner } from "../fuzz/fuzzRunner";
import { describeScenarios } from "../replay/describeScenarios";
import { LEVELS, type Runner } from "../replay/protocol";
import { listHosts, startRunner } from "../replay/runners";

const SEED = 1;
const EVENT_COUNT = 50_000;

describe.each(["swift", "kotlin"])("%s", (engine) => {
  for (const level of LEVELS) describeScenarios(engine, level);
  describeTextSafety(engine, "controller");

  describe("on random events", () => {
    let runner: Runner;
    beforeEach(() => {
      runner = startRunner(engine);
    });
    afterEach(() => runner.close());

    test.each(LEVELS)("the %s matches the TypeScript engine", (level) => {
      const eventCount = fuzzRunner(runner, {
        level,
        hostNames: listHosts(engine, level),
        seed: SEED,
        minEventCount: EVENT_COUNT,
      });
      expect(eventCount).toBeGreaterThanOrEqual(EVENT_COUNT);
    });
  });
});
