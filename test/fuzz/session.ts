import { HOST_NAMES } from "../replay/hosts";
import type { Runner } from "../replay/protocol";
import { SimulatedPhone } from "../replay/simulatedPhone";
import {
  type Action,
  changeClipboard,
  changeRecords,
  changeReportDelay,
  changeText,
  changeTrait,
  createTraits,
  injectStoreFailures,
  reopenKeyboard,
  selectOversizedClip,
  sendExtraReport,
  stallProcess,
} from "./hostActions";
import type { Random } from "./random";
import { writeRandomRecords } from "./records";
import { createNotation } from "./texts";
import { MIXED_ACTIONS, TOUCH_ACTIONS } from "./touchActions";

const ACTIONS_PER_SESSION = 80;

const ALL_ACTIONS: [Action, number][] = [
  ...TOUCH_ACTIONS,
  ...MIXED_ACTIONS,
  [changeText, 7],
  [reopenKeyboard, 2],
  [changeTrait, 2],
  [changeClipboard, 1],
  [injectStoreFailures, 1],
  [sendExtraReport, 1],
  [stallProcess, 1],
  [changeRecords, 0.5],
  [changeReportDelay, 0.5],
  [selectOversizedClip, 0.15],
];

/** Opens the keyboard on a random host, field and pair of stores. */
export const startRandomPhone = (random: Random, runner: Runner) => {
  const phone = new SimulatedPhone(
    runner,
    random.pickItem(HOST_NAMES),
    Object.assign({}, ...createTraits(random)),
  );
  writeRandomRecords(random, phone, 0.85);
  phone.field.setText(createNotation(random));
  changeClipboard(random, phone);
  phone.openKeyboard();
  return phone;
};

export const runRandomActions = (
  random: Random,
  phone: SimulatedPhone,
  actions: [Action, number][],
) => {
  const totalWeight = actions.reduce((sum, [, weight]) => sum + weight, 0);
  for (let count = 0; count < ACTIONS_PER_SESSION; count += 1) {
    if (!phone.isVisible) phone.reopenKeyboard();
    let remainder = random.getFloat(0, totalWeight);
    const [action] = actions.find(([, weight]) => (remainder -= weight) < 0)!;
    action(random, phone);
    if (random.getBoolean(0.8))
      phone.advanceTime(random.pickItem([10, 60, 60, 450]));
  }
};

export const runRandomSession = (random: Random, runner: Runner) => {
  const phone = startRandomPhone(random, runner);
  // Host changes race with edits here, so an effect may name outdated text.
  phone.field.isStrict = false;
  runRandomActions(random, phone, ALL_ACTIONS);
};
