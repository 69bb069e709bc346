import { resolve } from "node:path";
import { isDeepStrictEqual, parseArgs } from "node:util";

import type { Level, Runner } from "./protocol";
import { listHosts, parseLevel, startRunner } from "./runners";
import { runScenario } from "./runScenario";
import type { Scenario } from "./scenario";
import { expandForHosts, readScenarioFile } from "./scenarioFiles";

const USAGE =
  "Usage: npm run -s replay -- [--engine ts|swift|kotlin] [--level engine|controller] [--all-hosts] FILE...";

/** Prints the result line, and any mismatch to stderr. Returns whether it passed. */
const replayScenario = (runner: Runner, scenario: Scenario, level: Level) => {
  const name = scenario?.name;
  try {
    const result: Record<string, unknown> = runScenario(
      runner,
      scenario,
      level,
    );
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
    options: {
      engine: { type: "string", default: "ts" },
      level: { type: "string", default: "engine" },
      "all-hosts": { type: "boolean", default: false },
    },
    allowPositionals: true,
  });
  if (positionals.length === 0) throw new Error(USAGE);
  // npm runs scripts in the package root; INIT_CWD is the caller's directory.
  const fileScenarios = positionals.flatMap((path) =>
    readScenarioFile(resolve(process.env.INIT_CWD ?? "", path)),
  );
  const level = parseLevel(values.level);
  const scenarios =
    values["all-hosts"] || level === "controller"
      ? expandForHosts(fileScenarios, listHosts(values.engine, level))
      : fileScenarios;
  const runner = startRunner(values.engine);
  const outcomes = scenarios.map((scenario) =>
    replayScenario(runner, scenario, level),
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
