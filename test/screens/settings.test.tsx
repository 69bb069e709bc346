import { act, fireEvent, screen } from "@testing-library/react-native";
import { setBackgroundColorAsync } from "expo-system-ui";

import { PALETTES } from "@/keyboard/config/palette";
import { readSettings } from "@/records/settings";

import {
  createSeededStore,
  openScreen,
  pressControl,
  readStoredFields,
  renderApp,
  SAVE_FAILURE,
} from "./renderApp";

jest.mock("expo-system-ui", () => ({ setBackgroundColorAsync: jest.fn() }));
jest.useFakeTimers();

describe("Layout & Size", () => {
  test("a change keeps a field that the keyboard wrote in the meantime", async () => {
    const { store } = await renderApp();
    await openScreen("Layout & Size");
    store.set("settings", '{"version":1,"heightPct":120}');
    await pressControl("Coding", "radio");
    expect(readStoredFields(store, "settings")).toMatchObject({
      layout: "coding",
      heightPct: 120,
    });
  });

  test("a write that fails once is retried", async () => {
    const { store } = await renderApp();
    await openScreen("Typing");
    store.writeFailureCount = 1;
    await pressControl("Raw mode", "switch");
    expect(readStoredFields(store, "settings").raw).toBe(true);
  });

  test("a write that fails twice is reported", async () => {
    const { store } = await renderApp();
    await openScreen("Layout & Size");
    store.writeFailureCount = 2;
    await pressControl("5 rows", "radio");
    expect(screen.getByText(SAVE_FAILURE)).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "6 rows" })).toBeChecked();
  });

  test("a full store is reported as full", async () => {
    const { store } = await renderApp();
    await openScreen("Layout & Size");
    store.capacityUnits = 0;
    await pressControl("5 rows", "radio");
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });

  test("the slider returns to the saved value after a failed write", async () => {
    const { store } = await renderApp();
    await openScreen("Layout & Size");
    store.writeFailureCount = 2;
    const slider = screen.getByLabelText("Height");
    fireEvent(slider, "valueChange", 120);
    expect(slider).toHaveProp("value", 120);
    fireEvent(slider, "slidingComplete", 120);
    expect(slider).toHaveProp("value", 100);
  });

  test("the dark theme overrides the system's root background", async () => {
    await renderApp();
    await openScreen("Layout & Size");
    await pressControl("Dark", "radio");
    expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(
      PALETTES.dark.background,
    );
  });

  test("newer settings are explained and offer no controls", async () => {
    await renderApp({ store: createSeededStore({ settings: { version: 2 } }) });
    await openScreen("Layout & Size");
    expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
    expect(screen.queryByRole("radio")).toBeNull();
  });

  test("unreadable settings load on Try again", async () => {
    const store = createSeededStore({ settings: { layout: "coding" } });
    const { keyboardSystem } = await renderApp({ store });
    await openScreen("Layout & Size");
    store.readFailureCount = Infinity;
    await act(async () => keyboardSystem.notifyListeners());
    store.readFailureCount = 0;
    await pressControl("Try again");
    expect(screen.getByRole("radio", { name: "Coding" })).toBeChecked();
  });
});

describe("Feedback", () => {
  test.each([
    ["Haptics", { haptics: false, sound: false, popups: true }],
    ["Sound", { haptics: true, sound: true, popups: true }],
    ["Key popups", { haptics: true, sound: false, popups: false }],
  ])("%s toggles independently", async (name, expectedSettings) => {
    const { store } = await renderApp();
    await openScreen("Feedback");
    await pressControl(name, "switch");
    expect(readSettings(store).settings).toMatchObject(expectedSettings);
  });

  test("turning haptics on plays one impact", async () => {
    const { haptics } = await renderApp({
      store: createSeededStore({ settings: { haptics: false } }),
    });
    await openScreen("Feedback");
    await pressControl("Haptics", "switch");
    expect(haptics.impactCount).toBe(1);
  });

  test("haptics are disabled, with the reason, without Full Access", async () => {
    await renderApp({ hasFullAccess: false });
    await openScreen("Feedback");
    const toggle = screen.getByRole("switch", { name: "Haptics" });
    expect(toggle).toBeDisabled();
    expect(toggle).toHaveTextContent(/Needs Full Access/);
  });
});

describe("the notice that changes won't reach the keyboard", () => {
  const NOTICE = /won't reach the keyboard/;

  test.each([
    "Languages",
    "Layout & Size",
    "Typing",
    "Feedback",
    "Key Remaps",
    "Macros",
    "Calibration",
  ])("is on %s on iOS without Full Access", async (title) => {
    await renderApp({ hasFullAccess: false });
    await openScreen(title);
    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  test.each([
    { platform: "ios", hasFullAccess: true },
    { platform: "android", hasFullAccess: false },
  ] as const)("is absent for %j", async (options) => {
    await renderApp(options);
    await openScreen("Layout & Size");
    expect(screen.queryByText(NOTICE)).toBeNull();
  });
});
