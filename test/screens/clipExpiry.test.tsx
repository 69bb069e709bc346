import { act, fireEvent, screen } from "@testing-library/react-native";

import { addClip } from "@/records/clips";
import { readSettings } from "@/records/settings";
import { formatRecord, listClipTexts } from "@test/fixtures/records";

import { openScreen, pressControl, renderApp } from "./renderApp";

jest.useFakeTimers();

const MINUTE_MS = 60_000;

const renderAppWithClips = async () => {
  const services = await renderApp({ hasFullAccess: true });
  const { graphemes, store } = services;
  addClip(store, graphemes, "old", Date.now() - 120 * MINUTE_MS);
  addClip(store, graphemes, "new", Date.now() - 58 * MINUTE_MS);
  return services;
};

const chooseExpiry = async (label: string) => {
  const { store } = await renderAppWithClips();
  await openScreen("Clipboard History");
  await pressControl(label, "radio");
  return store;
};

test("an expiry that removes no clip is saved at once", async () => {
  const store = await chooseExpiry("1 day");
  expect(readSettings(store).settings.clipExpiry).toBe("day");
});

test("the confirmation counts the clips that would be removed", async () => {
  await chooseExpiry("1 hour");
  expect(screen.getByText("Remove 1 clip now?")).toBeOnTheScreen();
});

test("cancelling the confirmation keeps the clips", async () => {
  const store = await chooseExpiry("1 hour");
  await pressControl("Keep clips");
  expect(readSettings(store).settings.clipExpiry).toBe("never");
  expect(listClipTexts(store)).toEqual(["new", "old"]);
});

test("confirming removes the expired clips", async () => {
  const store = await chooseExpiry("1 hour");
  await pressControl("Remove");
  expect(listClipTexts(store)).toEqual(["new"]);
});

test("a clip expires while the screen is open", async () => {
  await chooseExpiry("1 hour");
  await pressControl("Remove");
  await act(async () => jest.advanceTimersByTime(3 * MINUTE_MS));
  expect(screen.getByText("Nothing copied yet.")).toBeOnTheScreen();
});

test("returning to the app removes expired clips", async () => {
  const { keyboardSystem, store } = await renderAppWithClips();
  store.set("settings", formatRecord({ clipExpiry: "hour" }));
  await act(async () => keyboardSystem.notifyListeners());
  expect(listClipTexts(store)).toEqual(["new"]);
});

describe("an imported expiry", () => {
  const previewExpiryImport = async () => {
    const { store } = await renderAppWithClips();
    await openScreen("Backup");
    fireEvent.changeText(
      screen.getByLabelText("Backup text"),
      JSON.stringify({
        settings: { clipExpiry: "hour" },
        macros: [{ trigger: "sig", expansion: "Ada" }],
      }),
    );
    await pressControl("Preview");
    return store;
  };

  test("is not saved if the user declines the removal", async () => {
    const store = await previewExpiryImport();
    await pressControl("Import");
    await pressControl("Keep clips");
    expect(readSettings(store).settings.clipExpiry).toBe("never");
  });

  test("removes the older clips once confirmed", async () => {
    const store = await previewExpiryImport();
    await pressControl("Import");
    await pressControl("Remove");
    expect(listClipTexts(store)).toEqual(["new"]);
  });

  test("needs no confirmation if the settings are left out", async () => {
    await previewExpiryImport();
    await pressControl("Change 1 setting", "switch");
    await pressControl("Import");
    expect(screen.getByText("Backup imported.")).toBeOnTheScreen();
  });
});
