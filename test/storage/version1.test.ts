import storeVersion1 from "@test/fixtures/storeVersion1.json";
import { intlGraphemes } from "@test/standIns/graphemes";
import { MemoryStore } from "@test/standIns/memoryStore";

import { readStoredBackup } from "@/features/Backup/services/storedBackup";
import { loadClipHistory } from "@/features/Clipboard/services/clipHistory";
import { isFirstLaunch } from "@/features/Setup/services/setupRecord";
import { updateChangeToken } from "@/records/clips";
import { readRecord } from "@/records/record";
import { RECORD_KEYS } from "@/schema/records";

import { startPhoneWithApp } from "./phoneWithApp";

// The fixture is what version 1 leaves on phones. Every later release must open
// it, so a format change adds a fixture and never edits this one.

test("the fixture has every kind of record but the later ones", () => {
  const keys = Object.keys({ ...storeVersion1.shared, ...storeVersion1.local });
  const missingKeys = Object.values(RECORD_KEYS).filter(
    (prefix) => !keys.some((key) => key.startsWith(prefix)),
  );
  expect(missingKeys).toEqual([
    RECORD_KEYS.practice,
    RECORD_KEYS.activeLanguage,
  ]);
});

describe("the app", () => {
  const store = new MemoryStore(storeVersion1.shared);
  const content = readStoredBackup({ store, graphemes: intlGraphemes });

  test("reads the settings", () => {
    expect(content.settings).toMatchObject({
      layout: "coding",
      rowMode: 6,
      heightPct: 115,
      theme: "dark",
      haptics: false,
      sound: true,
      popups: false,
      longPressMs: 550,
      raw: false,
      captureClipboard: true,
    });
  });

  test("reads the macros", () => {
    expect(content.macros).toMatchObject([
      { trigger: "sig", expansion: "Best regards,\nZoë 👩🏽‍💻", enabled: true },
      { trigger: ";log", expansion: 'console.log("$|$");', enabled: true },
      { trigger: "brb", expansion: "be right back", enabled: false },
    ]);
  });

  test("reads the remaps", () => {
    expect(content.remaps).toMatchObject([
      { layout: "coding", keyId: "q", primary: "ä", longPress: ["λ", "🇩🇪"] },
    ]);
  });

  test("reads the calibration by key position", () => {
    expect(content.calibration).toEqual({
      sampleCount: 258,
      items: [
        { row: 3, x: 0.25, dx: 0.12, dy: -0.08, n: 200 },
        { row: 3, x: 0.45, dx: -0.05, dy: 0.2, n: 31 },
      ],
    });
  });

  test("orders the clips by sequence, although the clock was set back", () => {
    expect(loadClipHistory(store).clips).toMatchObject([
      { text: "line one\r\n\tline two", pinned: false },
      { text: "ssh deploy@example.org", pinned: true },
    ]);
  });

  test("recognises the stored change token", () => {
    expect(updateChangeToken(store, "41")).toBe(false);
  });

  test("skips the Setup Guide", () => {
    expect(isFirstLaunch(store)).toBe(false);
  });
});

describe("the keyboard", () => {
  const startPhone = () => startPhoneWithApp({ stores: storeVersion1 });

  test("applies the remap and the enabled macros", () => {
    expect(startPhone().runSteps({ type: "q brb ;log " }).text).toBe(
      'ä brb console.log("‸"); ',
    );
  });

  test("pastes the pinned clip", () => {
    expect(
      startPhone().runSteps({ tap: "clips" }, { tap: "clip:0" }).text,
    ).toBe("ssh deploy@example.org‸");
  });

  test("lists the recent emoji", () => {
    expect(startPhone().runSteps().recents).toEqual(["👍🏽", "🎉"]);
  });

  test("leaves the lists and the clips as they are", () => {
    const { entries } = startPhone().phone.stores.shared;
    expect(Object.fromEntries(entries)).toEqual({
      ...storeVersion1.shared,
      settings: expect.any(String),
      clipboardState: expect.any(String),
    });
  });

  test("merges the pending quick setting", () => {
    expect(readRecord(startPhone().appStore, "settings").fields.heightPct).toBe(
      120,
    );
  });
});
