import type { StoreName } from "../replay/protocol";
import { startScenario } from "../replay/runScenario";
import type { Scenario } from "../replay/scenario";
import type { SimulatedPhone } from "../replay/simulatedPhone";
import { TypeScriptRunner } from "../replay/typescriptRunner";

export const startKeyboard = (scenario: Partial<Scenario> = {}) =>
  startScenario(new TypeScriptRunner(), scenario);

export type Keyboard = ReturnType<typeof startKeyboard>;

export const readEntry = (
  phone: SimulatedPhone,
  store: StoreName,
  key: string,
) => JSON.parse(phone.stores[store].get(key) ?? "null");
