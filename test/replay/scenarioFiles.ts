import { readFileSync } from "node:fs";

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
