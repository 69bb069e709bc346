import { formatRecord, listClipTexts } from "@test/fixtures/records";
import {
  createStandInServices,
  type StandInServices,
} from "@test/standIns/services";

import {
  captureClipboard,
  saveClipboard,
} from "@/features/Clipboard/services/clipboardCapture";
import {
  clearClipHistory,
  loadClipHistory,
} from "@/features/Clipboard/services/clipHistory";
import { copyText } from "@/records/clipboardState";

let services: StandInServices;
let getText: jest.SpyInstance;
beforeEach(async () => {
  services = createStandInServices();
  services.store.set("settings", formatRecord({ captureClipboard: true }));
  await services.clipboard.setText("copied elsewhere");
  getText = jest.spyOn(services.clipboard, "getText");
});

test("capture adds a changed clipboard", async () => {
  await captureClipboard(services);
  expect(listClipTexts(services.store)).toEqual(["copied elsewhere"]);
});

test("capture reads nothing under the default settings", async () => {
  services.store.remove(["settings"]);
  await captureClipboard(services);
  expect(getText).not.toHaveBeenCalled();
});

test("concurrent captures read the text once", async () => {
  await Promise.all([captureClipboard(services), captureClipboard(services)]);
  expect(getText).toHaveBeenCalledTimes(1);
});

test("capture skips what the app itself copied", async () => {
  await copyText(services, "a backup");
  await captureClipboard(services);
  expect(listClipTexts(services.store)).toEqual([]);
});

describe.each([
  ["captureClipboard", captureClipboard],
  ["saveClipboard", saveClipboard],
])("%s", (_name, addFromClipboard) => {
  test("never touches the clipboard without Full Access", async () => {
    services.keyboardSystem.setFullAccess(false);
    const getMetadata = jest.spyOn(services.clipboard, "getMetadata");
    await addFromClipboard(services);
    expect(getMetadata).not.toHaveBeenCalled();
    expect(getText).not.toHaveBeenCalled();
  });

  test("never reads sensitive text", async () => {
    await services.clipboard.setText("password", true);
    await addFromClipboard(services);
    expect(getText).not.toHaveBeenCalled();
  });

  test("drops text that became sensitive during the read", async () => {
    getText.mockImplementation(async () => {
      await services.clipboard.setText("password", true);
      return "password";
    });
    await addFromClipboard(services);
    expect(listClipTexts(services.store)).toEqual([]);
  });

  test("leaves nothing for a later capture to bring back", async () => {
    await addFromClipboard(services);
    clearClipHistory(services.store, loadClipHistory(services.store));
    await captureClipboard(services);
    expect(listClipTexts(services.store)).toEqual([]);
  });
});

test.each([
  ["empty", ""],
  ["saved", "a".repeat(20_000)],
  ["tooLong", "a".repeat(20_001)],
  ["malformed", "cut \ud83d"],
])("saveClipboard returns %s", async (expected, text) => {
  await services.clipboard.setText(text);
  expect(await saveClipboard(services)).toBe(expected);
});

test("saveClipboard reports a rejected read", async () => {
  getText.mockRejectedValue(new Error("Simulated denial"));
  expect(await saveClipboard(services)).toBe("unreadable");
});
