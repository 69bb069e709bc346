import { HOST_NAMES } from "./hosts";
import type { Runner } from "./protocol";
import { collectResult } from "./results";
import type { Scenario, Step } from "./scenario";
import { seedStores } from "./seedStores";
import { SETTLE_MS, SimulatedPhone } from "./simulatedPhone";
import { TouchDriver } from "./touchDriver";

const FIELD_KINDS = [
  "text",
  "password",
  "pin",
  "url",
  "email",
  "number",
  "terminal",
];

const FINAL_WAIT_MS = 1_000;

const requireDuration = (durationMs: number) => {
  if (Number.isFinite(durationMs) && durationMs >= 0) return durationMs;
  throw new Error(
    `A duration must be a non-negative number of ms, not ${JSON.stringify(durationMs)}`,
  );
};

/** A native runner cannot decode a request with a non-numeric coordinate or id. */
const validateStep = (step: Step) => {
  for (const [name, value] of Object.entries(step)) {
    const isPair =
      Array.isArray(value) &&
      value.length === 2 &&
      value.every(Number.isFinite);
    if (["at", "by", "move"].includes(name) && !isPair) {
      throw new Error(
        `"${name}" must be a pair of numbers, not ${JSON.stringify(value)}`,
      );
    }
    if (
      ["finger", "up", "cancel", "action"].includes(name) &&
      !Number.isInteger(value)
    ) {
      throw new Error(
        `"${name}" must be an integer, not ${JSON.stringify(value)}`,
      );
    }
  }
};

export const runStep = (
  phone: SimulatedPhone,
  driver: TouchDriver,
  step: Step,
) => {
  validateStep(step);
  if ("tap" in step) driver.tapKey(step.tap, step.at);
  else if ("type" in step) driver.typeText(step.type);
  else if ("swipe" in step)
    driver.swipeKey(step.swipe, step.by, requireDuration(step.ms ?? 120));
  else if ("hold" in step) driver.holdKey(step.hold, requireDuration(step.ms));
  else if ("down" in step) driver.pressKey(step.down, step.at, step.finger);
  else if ("move" in step) driver.movePointer(step.move, step.finger);
  else if ("choose" in step) driver.choosePopupCell(step.choose, step.finger);
  else if ("up" in step) driver.releasePointer(step.up);
  else if ("cancel" in step) driver.cancelPointer(step.cancel);
  else if ("wait" in step) phone.advanceTime(requireDuration(step.wait));
  else if ("traits" in step) phone.changeHost(step.traits);
  else if ("clipboard" in step)
    phone.setClipboard(step.clipboard, step.sensitive);
  else if ("activate" in step) {
    phone.sendEvent({
      type: "activateKey",
      keyId: step.activate,
      actionIndex: step.action ?? null,
    });
    phone.advanceTime(SETTLE_MS);
  } else if ("host" in step) {
    phone.setFieldText(step.host);
    phone.advanceTime(SETTLE_MS);
  } else if ("reopen" in step) {
    phone.reopenKeyboard();
  } else {
    throw new Error(`Unknown step ${JSON.stringify(step)}`);
  }
};

/** Sets up a scenario's phone and opens the keyboard on it. */
export const startScenario = (runner: Runner, scenario: Partial<Scenario>) => {
  const { host = "exact", field = "text", fullAccess = true } = scenario;
  if (!HOST_NAMES.includes(host)) throw new Error(`Unknown host "${host}"`);
  if (!FIELD_KINDS.includes(field)) throw new Error(`Unknown field "${field}"`);

  const phone = new SimulatedPhone(runner, host, {
    fieldKind: field,
    hasFullAccess: fullAccess,
    ...scenario.traits,
  });
  seedStores(phone, scenario);
  phone.field.setText(scenario.text ?? "‸");
  phone.setClipboard(scenario.clipboard ?? "");
  phone.openKeyboard();
  phone.advanceTime(SETTLE_MS);
  return { phone, driver: new TouchDriver(phone) };
};

export const runScenario = (runner: Runner, scenario: Scenario) => {
  if (typeof scenario?.name !== "string" || !Array.isArray(scenario.steps)) {
    throw new Error('A scenario needs a "name" string and a "steps" array');
  }
  const { phone, driver } = startScenario(runner, scenario);
  for (const step of scenario.steps) runStep(phone, driver, step);
  phone.advanceTime(FINAL_WAIT_MS);
  return collectResult(phone);
};
