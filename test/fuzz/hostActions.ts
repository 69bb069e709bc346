import { createFieldReport } from "@/keyboard/view/fieldText";
import type { Host } from "@/schema/events";
import { LIMITS } from "@/schema/limits";

import { createHiddenReport } from "../editors/adapters/hiddenReport";
import { SETTLE_MS, type SimulatedPhone } from "../replay/simulatedPhone";
import { createDocumentNotation } from "./documents";
import type { Random } from "./random";
import { writeRandomRecords } from "./records";
import { createSystemLanguages } from "./settings";
import { createNotation, createText } from "./texts";

export type Action = (random: Random, phone: SimulatedPhone) => void;

const MAX_LOOKALIKE_UNITS = 500;

export const SCREENS = [
  { width: 320, screenHeight: 568, isLandscape: false },
  { width: 390, screenHeight: 844, isLandscape: false },
  { width: 411.43, screenHeight: 914.29, isLandscape: false },
  { width: 820, screenHeight: 1180, isLandscape: false },
  { width: 568, screenHeight: 320, isLandscape: true },
  { width: 844, screenHeight: 390, isLandscape: true },
  { width: 1376, screenHeight: 1032, isLandscape: true },
];

export const createTraits = (random: Random): Partial<Host>[] => [
  random.pickItem(SCREENS),
  { appearance: random.pickItem(["light", "dark"]) },
  {
    fieldKind: random.getBoolean(0.6)
      ? "text"
      : random.pickItem([
          "password",
          "url",
          "email",
          "number",
          "pin",
          "terminal",
          "terminal",
        ]),
  },
  {
    returnAction: random.getBoolean(0.7)
      ? "newline"
      : random.pickItem(["go", "search", "send", "next", "previous", "done"]),
  },
  { hasFullAccess: random.getBoolean(0.8) },
  { isLocked: random.getBoolean(0.1) },
  { allowsLearning: random.getBoolean(0.9) },
  { systemLanguages: createSystemLanguages(random) },
  { allowsRewrites: random.getBoolean(0.95) },
  { maxUndoUnits: random.getBoolean(0.8) ? null : 4 },
  { globe: random.pickItem(["none", "bottomRow", "toolsPanel"]) },
];

export const changeTrait: Action = (random, phone) =>
  phone.changeHost(random.pickItem(createTraits(random)));

export const changeText: Action = (random, phone) =>
  phone.setFieldText(
    random.getBoolean(0.7)
      ? createNotation(random)
      : createDocumentNotation(random),
  );

export const moveFocus: Action = (random, phone) =>
  phone.moveFocus(
    random.pickItem(["‸", phone.field.getText(), createNotation(random)]),
  );

/** Puts the cursor in a second copy of the text, so its context looks the same. */
export const moveToLookalike: Action = (_, phone) => {
  const { field } = phone;
  if (field.value.length < MAX_LOOKALIKE_UNITS)
    phone.setFieldText(`${field.value}\n${field.getText()}`);
};

export const selectOversizedClip: Action = (random, phone) => {
  phone.setFieldText(
    `«${"é".repeat(LIMITS.clipLength + random.getInteger(0, 1))}»`,
  );
  phone.advanceTime(SETTLE_MS);
  phone.sendEvent({ type: "activateKey", keyId: "copy", actionIndex: null });
  changeText(random, phone);
};

export const changeClipboard: Action = (random, phone) => {
  const text = random.getBoolean(0.2)
    ? "https://example.com/a"
    : createText(random, 4);
  phone.setClipboard(text, random.getBoolean(0.2));
  phone.clipboardDelayMs = random.pickItem([0, 0, 0, 30, 3_000]);
};

export const changeRecords: Action = (random, phone) =>
  writeRandomRecords(random, phone, 0.3);

export const injectStoreFailures: Action = (random, phone) =>
  phone.setFailures(
    random.pickItem(["shared", "local"]),
    random.pickItem([0, 0, 1, 2, 6]),
    random.pickItem([0, 1, 2, 6]),
  );

export const changeEditorDelay: Action = (random, { field }) => {
  const name = random.pickItem(["delayMs", "replyDelayMs"]);
  field.options[name] = random.pickItem([0, 10, 30, 200, 700, 2_500]);
};

export const stallApp: Action = (random, phone) =>
  phone.stallApp(random.getInteger(100, 5_000));

export const sendOversizedPaste: Action = (random, phone) =>
  phone.sendEvent({
    type: "clipboardText",
    purpose: random.pickItem(["paste", "macro"]),
    text: null,
  });

/** Sends a duplicate report, or one that hides the text or the selection. */
export const sendExtraReport: Action = (random, phone) => {
  const report = createFieldReport(
    phone.field.getSnapshot(),
    random.pickItem(["acknowledgement", "notification", "localCopy"]),
  );
  phone.sendEvent({
    type: "fieldReport",
    report: random.pickItem([
      report,
      { ...report, selected: null },
      createHiddenReport(-1, report.source),
    ]),
  });
};

/** Time passes without timers or reports, as when the process is stalled. */
export const stallProcess: Action = (random, phone) => {
  phone.time += random.getInteger(1, 2_000);
};

/** Takes effect when the keyboard next opens. */
export const changeUtcOffset: Action = (random, phone) => {
  const utcOffsetMinutes = random.pickItem([0, 60, -300, -210, 345, -720, 840]);
  phone.startClock = { ...phone.startClock, utcOffsetMinutes };
};

export const reopenKeyboard: Action = (random, phone) => {
  if (random.getBoolean()) {
    phone.closeKeyboard();
    phone.sendEvent({ type: "wake" });
  }
  phone.clockOffsetMs = random.pickItem([0, 0, random.getInteger(-4e10, 4e10)]);
  changeUtcOffset(random, phone);
  phone.openKeyboard();
};
