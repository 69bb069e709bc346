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
import { readClips } from "@/records/clips";
import { readRecord } from "@/records/record";
import { repairLists } from "@/records/recovery";
import { writeSettings } from "@/records/settings";

import { addMacro } from "./appWrites";
import { startPhoneWithApp } from "./phoneWithApp";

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

  test.each(["new", "old0", "old2"])(
    "a copy of %j between two removals stays",
    (text) => {
      const { appStore, runSteps } = startPhoneWithApp({ text: `«${text}»` });
      seedClips(appStore, "old", 3);
      const remove = (key: string) => {
        appStore.remove(key);
        if (key === "clip:old1") runSteps({ tap: "copy" });
      };
      clearClipHistory({ ...appStore, remove }, loadClipHistory(appStore));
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
  setClipPinned(appStore, readClips(appStore)![0].id, true);
  runSteps({ tap: "copy" });
  expect(readClips(appStore)).toMatchObject([{ text: "text", pinned: true }]);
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
    runSteps({ tap: "tools" }, { tap: "taller" });
    runSteps(...setAccess(false), { tap: "tools" }, { tap: "layout:coding" });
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
});
