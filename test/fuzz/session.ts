import { HOST_NAMES, type HostName } from "../replay/hosts";
import type { Level, Runner } from "../replay/protocol";
import { type PhoneOptions, SimulatedPhone } from "../replay/simulatedPhone";
import { COMMAND_ACTIONS, DOCUMENT_ACTIONS } from "./commandActions";
import { createDocumentNotation } from "./documents";
import { createEditor } from "./editors";
import {
  type Action,
  changeClipboard,
  changeRecords,
  changeEditorDelay,
  changeText,
  changeTrait,
  changeUtcOffset,
  createTraits,
  injectStoreFailures,
  moveFocus,
  moveToLookalike,
  reopenKeyboard,
  selectOversizedClip,
  sendExtraReport,
  sendOversizedPaste,
  stallApp,
  stallProcess,
} from "./hostActions";
import type { Random } from "./random";
import { writeRandomRecords } from "./records";
import { createNotation } from "./texts";
import { MIXED_ACTIONS, TOUCH_ACTIONS } from "./touchActions";

const ACTIONS_PER_SESSION = 80;

const PLATFORM_ACTIONS: [Action, number][] = [
  ...TOUCH_ACTIONS,
  ...MIXED_ACTIONS,
  ...COMMAND_ACTIONS,
  ...DOCUMENT_ACTIONS,
  [changeText, 7],
  [reopenKeyboard, 2],
  [changeTrait, 2],
  [changeClipboard, 1],
  [injectStoreFailures, 1],
  [moveFocus, 1],
  [moveToLookalike, 1],
  [stallApp, 1],
  [stallProcess, 1],
  [changeRecords, 0.5],
  [changeEditorDelay, 0.5],
  [selectOversizedClip, 0.15],
];

/** A bare engine also gets events that no editor model causes. */
const ENGINE_ACTIONS: [Action, number][] = [
  ...PLATFORM_ACTIONS,
  [sendExtraReport, 1],
  [sendOversizedPaste, 0.1],
];

/** Opens the keyboard on a random host, field and pair of stores. */
export const startRandomPhone = (
  random: Random,
  runner: Runner,
  options: PhoneOptions = {},
) => {
  const phone = new SimulatedPhone(runner, {
    hostName: random.pickItem(HOST_NAMES),
    traits: Object.assign({}, ...createTraits(random)),
    ...options,
  });
  writeRandomRecords(random, phone, 0.85);
  phone.field.setText(
    random.getBoolean()
      ? createNotation(random)
      : createDocumentNotation(random),
  );
  changeUtcOffset(random, phone);
  changeClipboard(random, phone);
  phone.openKeyboard();
  return phone;
};

export const runRandomActions = (
  random: Random,
  phone: SimulatedPhone,
  actions: [Action, number][],
) => {
  for (let count = 0; count < ACTIONS_PER_SESSION; count += 1) {
    if (!phone.isVisible) {
      phone.runUntilIdle();
      phone.reopenKeyboard();
    }
    const action = random.pickWeighted(actions);
    action(random, phone);
    if (random.getBoolean(0.8))
      phone.advanceTime(random.pickItem([10, 10, 60, 60, 60, 450, 450, 2_500]));
  }
};

export const runRandomSession = (
  random: Random,
  runner: Runner,
  hostName: HostName,
  level: Level,
) => {
  const phone = startRandomPhone(random, runner, {
    hostName,
    level,
    editor: createEditor(random),
  });
  // Host changes race with edits here, so an effect may name outdated text.
  phone.field.isStrict = false;
  runRandomActions(
    random,
    phone,
    level === "engine" ? ENGINE_ACTIONS : PLATFORM_ACTIONS,
  );
};
