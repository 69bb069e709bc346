import { readFileSync } from "node:fs";

import { HOST_NAMES, type HostName } from "./hosts";
import type { Scenario } from "./scenario";

export const readScenarioFile = (path: string): Scenario[] => {
  try {
    const scenarios = JSON.parse(new TextDecoder().decode(readFileSync(path)));
    if (!Array.isArray(scenarios))
      throw new Error("expected a JSON array of scenarios");
    return scenarios;
  } catch (error) {
    throw new Error(`Cannot read ${path}: ${(error as Error).message}`);
  }
};

/** False for a misspelt host, so that the scenario runs and fails validation. */
const namesOtherHost = ({ host }: Scenario, hostName: HostName) =>
  HOST_NAMES.some((other) => other === host && other !== hostName);

/** Returns each scenario once for each of `hostNames` that it applies to. */
export const expandForHosts = (
  scenarios: Scenario[],
  hostNames: readonly HostName[],
): Scenario[] =>
  scenarios.flatMap((scenario) =>
    hostNames
      .filter((host) => !namesOtherHost(scenario, host))
      .map((host) => ({
        host,
        ...scenario,
        name: `${scenario.name} (${host})`,
      })),
  );
