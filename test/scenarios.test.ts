import { readdirSync } from "node:fs";
import { join } from "node:path";

import { runScenario } from "./replay/runScenario";
import { readScenarioFile } from "./replay/scenarioFiles";
import { TypeScriptRunner } from "./replay/typescriptRunner";

const directory = join(__dirname, "scenarios");
const runner = new TypeScriptRunner();

describe.each(readdirSync(directory))("%s", (fileName) => {
  test.each(readScenarioFile(join(directory, fileName)))(
    "$name",
    (scenario) => {
      expect(runScenario(runner, scenario)).toMatchObject(scenario.expect!);
    },
  );
});
