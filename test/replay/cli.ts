import { resolve } from "node:path";
import { isDeepStrictEqual, parseArgs } from "node:util";

import type { Runner } from "./protocol";
import { startRunner } from "./runners";
import { runScenario } from "./runScenario";
import type { Scenario } from "./scenario";
import { readScenarioFile } from "./scenarioFiles";

const USAGE = "Usage: npm run -s replay -- [--engine ts|swift|kotlin] FILE...";

/** Prints the result line, and any mismatch to stderr. Returns whether it passed. */
const replayScenario = (runner: Runner, scenario: Scenario) => {
  const name = scenario?.name;
  try {
    const result: Record<string, unknown> = runScenario(runner, scenario);
    console.log(JSON.stringify({ name, ...result }));
    const mismatches = Object.entries(scenario.expect ?? {}).filter(
      ([field, expected]) => !isDeepStrictEqual(result[field], expected),
    );
    for (const [field, expected] of mismatches) {
      console.error(
        `${name}: ${field} is ${JSON.stringify(result[field])}, expected ${JSON.stringify(expected)}`,
      );
    }
    return mismatches.length === 0;
  } catch (error) {
    console.log(JSON.stringify({ name, error: (error as Error).message }));
    return false;
  }
};

const replayFiles = () => {
  const { values, positionals } = parseArgs({
    options: { engine: { type: "string", default: "ts" } },
    allowPositionals: true,
  });
  if (positionals.length === 0) throw new Error(USAGE);
  // npm runs scripts in the package root; INIT_CWD is the caller's directory.
  const scenarios = positionals.flatMap((path) =>
    readScenarioFile(resolve(process.env.INIT_CWD ?? "", path)),
  );
  const runner = startRunner(values.engine);
  const outcomes = scenarios.map((scenario) =>
    replayScenario(runner, scenario),
  );
  runner.close();
  return outcomes.every(Boolean);
};

try {
  process.exitCode = replayFiles() ? 0 : 1;
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 2;
}
