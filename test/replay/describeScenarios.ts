import { readdirSync } from "node:fs";
import { join } from "node:path";

import type { Level, Runner } from "./protocol";
import { listHosts, startRunner } from "./runners";
import { runScenario } from "./runScenario";
import { expandForHosts, readScenarioFile } from "./scenarioFiles";

const SCENARIO_DIRECTORY = join(__dirname, "../scenarios");

const readCommittedScenarios = () =>
  readdirSync(SCENARIO_DIRECTORY).flatMap((fileName) =>
    readScenarioFile(join(SCENARIO_DIRECTORY, fileName)).map((scenario) => ({
      ...scenario,
      name: `${fileName}: ${scenario.name}`,
    })),
  );

/** Declares one Jest test for each committed scenario and host. */
export const describeScenarios = (engine: string, level: Level = "engine") =>
  describe(`scenarios on the ${engine} ${level}`, () => {
    let runner: Runner;
    beforeAll(() => {
      runner = startRunner(engine);
    });
    afterAll(() => runner.close());

    test.each(
      expandForHosts(readCommittedScenarios(), listHosts(engine, level)),
    )("$name", (scenario) => {
      expect(runScenario(runner, scenario, level)).toMatchObject(
        scenario.expect!,
      );
    });
  });
