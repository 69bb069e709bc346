import { act, screen } from "@testing-library/react-native";

import { createMacros, createRemap } from "@test/fixtures/records";

import { createSeededStore, openScreen, renderApp } from "./renderApp";

jest.useFakeTimers();

test.each([
  [
    "Layout & Size, Coding, 5 rows, left hand",
    { settings: { layout: "coding", rowMode: 5, position: "left" } },
  ],
  ["Typing, Raw mode", { settings: { raw: true } }],
  [
    "Typing, No typing aids",
    { settings: { doubleSpace: false, letterPairs: false } },
  ],
  [
    /^Languages, English Dvorak.*Français and 1 more$/,
    { settings: { languages: ["en:dvorak", "de", "fr", "el"] } },
  ],
  ["Practice, 1 of 9 exercises done", { practice: { completedIds: ["undo"] } }],
  ["Feedback, All off", { settings: { haptics: false, popups: false } }],
  [
    "Macros, 1 macro, 1 off",
    {
      macros: {
        items: [{ id: "1", trigger: "a", expansion: "b", enabled: false }],
      },
    },
  ],
  ["Macros, Needs a newer version", { macros: { version: 2 } }],
  ["Macros, Damaged. Open to check", { macros: { items: [{ id: 7 }] } }],
  ["Clipboard History, 1 item", { "clip:1": { text: "a", sequence: 1 } }],
  [
    "Calibration, 1,290 samples",
    { calibration: { items: [], sampleCount: 1290 } },
  ],
])("a row reads %j", async (expectedName, records) => {
  await renderApp({ store: createSeededStore(records) });
  expect(screen.getByRole("button", { name: expectedName })).toBeOnTheScreen();
});

test("the clip count includes a copy captured on return to the app", async () => {
  const { clipboard, keyboardSystem } = await renderApp({
    store: createSeededStore({ settings: { captureClipboard: true } }),
  });
  await clipboard.setText("copied elsewhere");
  await act(async () => keyboardSystem.notifyListeners());
  expect(screen.getByLabelText("Clipboard History, 1 item")).toBeOnTheScreen();
});

test("Home counts the clips without reading their texts", async () => {
  const store = createSeededStore({ "clip:1": { text: "a", sequence: 1 } });
  const readSpy = jest.spyOn(store, "get");
  await renderApp({ store });
  expect(readSpy).not.toHaveBeenCalledWith("clip:1");
});

test("Home says when the keyboard is not enabled", async () => {
  await renderApp({ isEnabled: false });
  expect(screen.getByText("The keyboard isn't enabled yet.")).toBeOnTheScreen();
});

test("the trial field opts out of the system's corrections", async () => {
  await renderApp();
  expect(screen.getByLabelText("Try the keyboard").props).toMatchObject({
    autoCapitalize: "none",
    autoCorrect: false,
    spellCheck: false,
  });
});

test("corrupt settings are reported as replaced by the defaults", async () => {
  const store = createSeededStore();
  store.set("settings", "{");
  await renderApp({ store });
  expect(screen.getByText(/the defaults are in use/)).toBeOnTheScreen();
});

test("Home leads to the privacy policy", async () => {
  await renderApp();
  await openScreen("Privacy");
  expect(screen.getByText(/collects nothing/)).toBeOnTheScreen();
});

describe("without Full Access", () => {
  const RECORDS = {
    settings: {
      layout: "coding",
      rowMode: 5,
      heightPct: 130,
      languages: ["de"],
      raw: true,
    },
    remaps: { items: [createRemap("q", "ä")] },
    macros: { items: createMacros(2) },
    calibration: { items: [], sampleCount: 40 },
  };

  const revokeFullAccess = async (platform: "ios" | "android") => {
    const store = createSeededStore(RECORDS);
    const { keyboardSystem } = await renderApp({ platform, store });
    await act(async () => keyboardSystem.setStatus({ hasFullAccess: false }));
  };

  test("Home on iOS says that earlier settings stop applying", async () => {
    await revokeFullAccess("ios");
    expect(
      screen.getByText(/won't reach the keyboard.*Earlier ones stop applying/),
    ).toBeOnTheScreen();
  });

  test("Home on iOS says what the keyboard uses instead", async () => {
    await revokeFullAccess("ios");
    expect(screen.getByText(/keyboard uses its defaults/)).toBeOnTheScreen();
  });

  test.each([
    "Deutsch (not applied)",
    "Raw mode (not applied)",
    "Coding, 5 rows (not applied)",
    "1 key remapped (not applied)",
    "2 macros (not applied)",
    "40 samples (not applied)",
  ])("a row on iOS reads %j", async (expectedSummary) => {
    await revokeFullAccess("ios");
    expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
  });

  test("Home on Android marks nothing", async () => {
    await revokeFullAccess("android");
    expect(screen.queryByText(/not applied|won't reach/i)).toBeNull();
  });
});
