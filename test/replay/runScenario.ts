import type { Level, Runner } from "./protocol";
import { collectResult } from "./results";
import type { Scenario, Step } from "./scenario";
import { seedStores } from "./seedStores";
import { SETTLE_MS, SimulatedPhone } from "./simulatedPhone";
import { TouchDriver } from "./touchDriver";
import { validateScenario } from "./validateScenario";
import { parseWallClock } from "./wallClock";

const FINAL_WAIT_MS = 1_000;

export const runStep = (
  phone: SimulatedPhone,
  driver: TouchDriver,
  step: Step,
) => {
  if ("tap" in step) driver.tapKey(step.tap, step.at);
  else if ("type" in step) driver.typeText(step.type);
  else if ("swipe" in step)
    driver.swipeKey(step.swipe, step.by, step.ms, step.at);
  else if ("hold" in step) driver.holdKey(step.hold, step.ms, step.at);
  else if ("down" in step)
    driver.pressKey(step.down, step.at, step.finger, step.lateMs);
  else if ("move" in step)
    driver.movePointer(step.move, step.finger, step.lateMs);
  else if ("choose" in step) driver.choosePopupCell(step.choose, step.finger);
  else if ("up" in step) driver.releasePointer(step.up, step.lateMs);
  else if ("cancel" in step) driver.cancelPointer(step.cancel);
  else if ("wait" in step) phone.advanceTime(step.wait);
  else if ("stall" in step) phone.stallApp(step.stall);
  else if ("traits" in step) phone.changeHost(step.traits);
  else if ("clipboard" in step)
    phone.setClipboard(step.clipboard, step.sensitive);
  else if ("reopen" in step) phone.reopenKeyboard();
  else if ("activate" in step) {
    phone.sendEvent({
      type: "activateKey",
      keyId: step.activate,
      actionIndex: step.action ?? null,
    });
    phone.advanceTime(SETTLE_MS);
  } else {
    if ("host" in step) phone.setFieldText(step.host);
    else phone.moveFocus(step.focus);
    phone.advanceTime(SETTLE_MS);
  }
};

/** Sets up a scenario's phone and opens the keyboard on it. */
export const startScenario = (
  runner: Runner,
  scenario: Partial<Scenario>,
  level: Level = "engine",
) => {
  const { field = "text", fullAccess = true } = scenario;
  const phone = new SimulatedPhone(runner, {
    hostName: scenario.host,
    level,
    traits: { fieldKind: field, hasFullAccess: fullAccess, ...scenario.traits },
    editor: scenario.editor,
  });
  phone.startClock = parseWallClock(scenario.now ?? "") ?? phone.startClock;
  seedStores(phone, scenario);
  phone.field.setText(scenario.text ?? "‸");
  phone.setClipboard(scenario.clipboard ?? "");
  phone.openKeyboard();
  phone.advanceTime(SETTLE_MS);
  return { phone, driver: new TouchDriver(phone) };
};

/** Lets every command finish. Returns the last notice, which has expired by then. */
const finishScenario = (phone: SimulatedPhone) => {
  phone.advanceTime(FINAL_WAIT_MS);
  const { notice } = phone.drawing;
  const noticeCount = phone.notices.length;
  // A held key can repeat forever.
  if (phone.activePointerIds.size === 0) phone.runUntilIdle();
  return phone.notices.slice(noticeCount).at(-1) ?? notice;
};

export const runScenario = (
  runner: Runner,
  scenario: Scenario,
  level: Level = "engine",
) => {
  validateScenario(scenario);
  const { phone, driver } = startScenario(runner, scenario, level);
  for (const step of scenario.steps) runStep(phone, driver, step);
  const notice = finishScenario(phone);
  const result = { ...collectResult(phone), notice };
  for (const name of Object.keys(scenario.expect ?? {})) {
    if (!Object.hasOwn(result, name))
      throw new Error(`Unknown expectation "${name}"`);
  }
  return result;
};
