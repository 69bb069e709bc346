import { collectResult } from "@test/replay/results";
import { runStep, startScenario } from "@test/replay/runScenario";
import type { Scenario, Step } from "@test/replay/scenario";
import { TypeScriptRunner } from "@test/replay/typescriptRunner";

import type { SharedStore } from "@/services/sharedStore";

/** Opens the real engine, and returns the app's side of its shared store. */
export const startPhoneWithApp = (scenario: Partial<Scenario>) => {
  const { phone, driver } = startScenario(new TypeScriptRunner(), scenario);
  const appStore: SharedStore = {
    get: (key) => phone.stores.shared.get(key),
    keys: () => phone.stores.shared.keys(),
    set: (key, value) => phone.setEntry("shared", key, value),
    remove: (keys) =>
      keys.forEach((key) => phone.setEntry("shared", key, null)),
  };
  const runSteps = (...steps: Step[]) => {
    for (const step of steps) runStep(phone, driver, step);
    return collectResult(phone);
  };
  return { phone, appStore, runSteps };
};
