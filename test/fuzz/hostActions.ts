import type { Host } from "@/schema/events";
import { LIMITS } from "@/records/limits";

import { UNREADABLE_REPORT } from "../replay/hosts";
import type { SimulatedPhone } from "../replay/simulatedPhone";
import type { Random } from "./random";
import { writeRandomRecords } from "./records";
import { createNotation, createText } from "./texts";

export type Action = (random: Random, phone: SimulatedPhone) => void;

export const SCREENS = [
  { width: 320, screenHeight: 568, isLandscape: false },
  { width: 390, screenHeight: 844, isLandscape: false },
  { width: 411.43, screenHeight: 914.29, isLandscape: false },
  { width: 820, screenHeight: 1180, isLandscape: false },
  { width: 568, screenHeight: 320, isLandscape: true },
  { width: 844, screenHeight: 390, isLandscape: true },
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
  { maxUndoUnits: random.getBoolean(0.8) ? null : 4 },
  { globe: random.pickItem(["none", "bottomRow", "toolsPanel"]) },
];

export const changeTrait: Action = (random, phone) =>
  phone.changeHost(random.pickItem(createTraits(random)));

export const changeText: Action = (random, phone) =>
  phone.setFieldText(createNotation(random));

export const selectOversizedClip: Action = (random, phone) => {
  phone.setFieldText(
    `«${"é".repeat(LIMITS.clipLength + random.getInteger(0, 1))}»`,
  );
  phone.advanceTime(phone.reportDelayMs);
  phone.sendEvent({ type: "activateKey", keyId: "copy", actionIndex: null });
  changeText(random, phone);
};

export const changeClipboard: Action = (random, phone) =>
  phone.setClipboard(createText(random, 4), random.getBoolean(0.2));

export const changeRecords: Action = (random, phone) =>
  writeRandomRecords(random, phone, 0.3);

export const injectStoreFailures: Action = (random, phone) =>
  phone.setFailures(
    random.pickItem(["shared", "local"]),
    random.pickItem([0, 0, 1, 2, 6]),
    random.pickItem([0, 1, 2, 6]),
  );

export const changeReportDelay: Action = (random, phone) => {
  phone.reportDelayMs = random.pickItem([0, 30, 30, 200, 700]);
};

/** Sends a duplicate report, or one that hides the text or the selection. */
export const sendExtraReport: Action = (random, phone) => {
  const report = phone.createReport();
  phone.sendEvent({
    type: "fieldReport",
    report: random.pickItem([
      report,
      { ...report, selected: null },
      UNREADABLE_REPORT,
    ]),
  });
};

/** Time passes without timers or reports, as when the process is stalled. */
export const stallProcess: Action = (random, phone) => {
  phone.time += random.getInteger(1, 2_000);
};

export const reopenKeyboard: Action = (random, phone) => {
  if (random.getBoolean()) {
    phone.closeKeyboard();
    phone.sendEvent({ type: "wake" });
  }
  phone.clockOffsetMs = random.pickItem([0, 0, -4e10, 4e10]);
  phone.openKeyboard();
};
