import { readdirSync } from "node:fs";
import { join } from "node:path";

import { HOST_NAMES } from "./hosts";
import type { Runner } from "./protocol";
import { startRunner } from "./runners";
import { runScenario } from "./runScenario";
import type { Scenario } from "./scenario";
import { readScenarioFile } from "./scenarioFiles";

const SCENARIO_DIRECTORY = join(__dirname, "../scenarios");

/** Returns every committed scenario, once for each host unless it names one. */
const listSuiteScenarios = (): Scenario[] =>
  readdirSync(SCENARIO_DIRECTORY).flatMap((fileName) =>
    readScenarioFile(join(SCENARIO_DIRECTORY, fileName)).flatMap((scenario) =>
      (scenario.host === undefined ? HOST_NAMES : [scenario.host]).map(
        (host) => ({
          ...scenario,
          name: `${fileName}: ${scenario.name} (${host})`,
          host,
        }),
      ),
    ),
  );

/** Declares one Jest test for each committed scenario and host. */
export const describeScenarios = (engine: string) =>
  describe(`scenarios on the ${engine} engine`, () => {
    let runner: Runner;
    beforeAll(() => {
      runner = startRunner(engine);
    });
    afterAll(() => runner.close());

    test.each(listSuiteScenarios())("$name", (scenario) => {
      expect(runScenario(runner, scenario)).toMatchObject(scenario.expect!);
    });
  });
