import {
  createBackupText,
  importText,
} from "@test/features/backup/backupHelpers";
import {
  createMacro,
  formatRecord,
  listClipTexts,
  seedClips,
} from "@test/fixtures/records";
import type { Step } from "@test/replay/scenario";
import { intlGraphemes } from "@test/standIns/graphemes";

import {
  clearClipHistory,
  loadClipHistory,
  setClipPinned,
} from "@/features/Clipboard/services/clipHistory";
import { readClipSummaries } from "@/records/clips";
import { readRecord } from "@/records/record";
import { repairLists } from "@/records/recovery";
import { readSettings, writeSettings } from "@/records/settings";

import { addMacro } from "./appWrites";
import { startPhoneWithApp } from "./phoneWithApp";

const DAY_MS = 86_400_000;

afterEach(() => jest.restoreAllMocks());

test("the keyboard expands a recovered macro once the app has opened", () => {
  const items = [createMacro("sig", "Best regards"), createMacro("cut")];
  const { appStore, runSteps } = startPhoneWithApp({
    stores: { shared: { macros: formatRecord({ items }).slice(0, -20) } },
  });
  repairLists(appStore, intlGraphemes);
  expect(runSteps({ reopen: true }, { type: "sig " }).text).toBe(
    "Best regards ‸",
  );
});

describe("the app clears the history", () => {
  test.each(["new", "old1"])(
    "a copy of %j while the confirmation is open stays",
    (text) => {
      const { appStore, runSteps } = startPhoneWithApp({ text: `«${text}»` });
      seedClips(appStore, "old", 3);
      const history = loadClipHistory(appStore);
      runSteps({ tap: "copy" });
      clearClipHistory(appStore, history);
      expect(listClipTexts(appStore)).toEqual([text]);
    },
  );

  test("the open keyboard's next copy brings no cleared clip back", () => {
    const { appStore, runSteps } = startPhoneWithApp({ text: "«first»" });
    runSteps({ tap: "copy" });
    clearClipHistory(appStore, loadClipHistory(appStore));
    expect(runSteps({ host: "«second»" }, { tap: "copy" }).clips).toEqual([
      "second",
    ]);
  });
});

test("the open keyboard keeps a pin that the app has just set", () => {
  const { appStore, runSteps } = startPhoneWithApp({ text: "«text»" });
  runSteps({ tap: "copy" });
  setClipPinned(appStore, readClipSummaries(appStore)![0].id, true);
  runSteps({ tap: "copy" });
  expect(readClipSummaries(appStore)).toMatchObject([
    { excerpt: "text", pinned: true },
  ]);
});

describe("Full Access is granted, revoked and granted again", () => {
  const setAccess = (hasFullAccess: boolean): Step[] => [
    { traits: { hasFullAccess } },
    { reopen: true },
  ];

  test.each(["ios", "android"] as const)(
    "no shared record changes on %s",
    (host) => {
      const { phone, appStore, runSteps } = startPhoneWithApp({
        host,
        text: "«clip»",
        settings: { theme: "dark" },
      });
      addMacro(appStore);
      runSteps({ tap: "copy" });
      const expected = new Map(phone.stores.shared.entries);
      runSteps(
        ...setAccess(false),
        { host: "«other»" },
        { tap: "copy" },
        ...setAccess(true),
      );
      expect(phone.stores.shared.entries).toEqual(expected);
    },
  );

  test("a macro saved without access expands once access returns", () => {
    const { appStore, runSteps } = startPhoneWithApp({ host: "ios" });
    runSteps(...setAccess(false));
    addMacro(appStore, "sig");
    const { text } = runSteps(
      { reopen: true },
      { type: "sig " },
      ...setAccess(true),
      { type: "sig " },
    );
    expect(text).toBe("sig sig text ‸");
  });

  test("settings changed on both sides without access are merged", () => {
    const { appStore, runSteps } = startPhoneWithApp({ host: "ios" });
    runSteps({ tap: "tools" }, { tap: "settings" }, { tap: "taller" });
    runSteps(
      ...setAccess(false),
      { tap: "tools" },
      { tap: "settings" },
      { tap: "layout:coding" },
    );
    writeSettings(
      appStore,
      readRecord(appStore, "settings"),
      { theme: "dark" },
      "2027-06-01T00:00:00.000Z",
    );
    runSteps(...setAccess(true));
    expect(readRecord(appStore, "settings").fields).toMatchObject({
      heightPct: 105,
      layout: "coding",
      theme: "dark",
    });
  });

  test("quick settings that the app has undone don't return on a revoke", () => {
    const { appStore, runSteps } = startPhoneWithApp({ host: "ios" });
    runSteps({ tap: "tools" }, { tap: "raw" }, { tap: "layout:markdown" });
    writeSettings(
      appStore,
      readSettings(appStore).record,
      { layout: "standard", raw: false },
      "2027-01-01T00:00:05.000Z",
    );
    expect(runSteps(...setAccess(false), { type: "a  " })).toMatchObject({
      height: 280,
      text: "a. ‸",
    });
  });

  test("an import beats an older quick setting, even with the stored value", () => {
    const { phone, appStore, runSteps } = startPhoneWithApp({
      host: "ios",
      fullAccess: false,
    });
    runSteps({ tap: "tools" }, { tap: "layout:coding" });
    jest.spyOn(Date, "now").mockReturnValue(Date.UTC(2027, 0, 2));
    importText(
      { store: appStore, graphemes: intlGraphemes },
      createBackupText({ settings: { layout: "standard", theme: "dark" } }),
    );
    phone.clockOffsetMs = 2 * DAY_MS;
    runSteps({ reopen: true }, ...setAccess(true));
    expect(readSettings(appStore).settings.layout).toBe("standard");
  });
});
