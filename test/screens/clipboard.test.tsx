import { act, screen } from "@testing-library/react-native";

import { addClip } from "@/records/clips";
import { listClipTexts, seedClips } from "@test/fixtures/records";
import type { StandInServices } from "@test/standIns/services";

import {
  createSeededStore,
  openScreen,
  pressControl,
  renderApp,
  SAVE_FAILURE,
} from "./renderApp";

jest.useFakeTimers();

const CAPTURE_SWITCH = "Keep what I copy in other apps";

const openHistory = async ({ pinCount = 1, hasFullAccess = true } = {}) => {
  const services = await renderApp({ hasFullAccess });
  seedClips(services.store, "pin", pinCount, true);
  seedClips(services.store, "recent", 1);
  await openScreen("Clipboard History");
  return services;
};

const returnToApp = ({ keyboardSystem }: StandInServices) =>
  act(async () => keyboardSystem.notifyListeners());

test("the 101st pin is refused with the limit", async () => {
  const { store } = await openHistory({ pinCount: 0 });
  seedClips(store, "pin", 100, true);
  await pressControl("Pin recent0");
  expect(screen.getByText(/pin at most 100 clips/)).toBeOnTheScreen();
});

test("Undo restores a deleted clip", async () => {
  await openHistory();
  await pressControl("Delete pin0");
  expect(screen.queryByText("pin0")).toBeNull();
  await pressControl("Undo");
  expect(screen.getByLabelText("Unpin pin0")).toBeOnTheScreen();
});

test("Clear all withdraws a pending Undo", async () => {
  await openHistory();
  await pressControl("Delete pin0");
  await pressControl("Clear all");
  await pressControl("Clear");
  expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
});

test("pinned clips precede newer ones", async () => {
  await openHistory({ pinCount: 2 });
  const texts = screen.getAllByText(/^(pin|recent)\d$/);
  expect(texts.map(({ props }) => props.children)).toEqual([
    "pin1",
    "pin0",
    "recent0",
  ]);
});

test("a long link shows its start and its end", async () => {
  const { store, graphemes } = await renderApp();
  addClip(store, graphemes, `https://example.com/${"a/".repeat(300)}page-2`, 0);
  await openScreen("Clipboard History");
  expect(screen.getByText(/^https:.*….*page-2$/)).toBeOnTheScreen();
});

test("a failed delete is reported and keeps the clip", async () => {
  const { store } = await openHistory();
  store.writeFailureCount = 2;
  await pressControl("Delete pin0");
  expect(screen.getByText(SAVE_FAILURE)).toBeOnTheScreen();
  expect(screen.getByText("pin0")).toBeOnTheScreen();
});

test("Clear all names the pins before it removes them", async () => {
  await openHistory({ pinCount: 2 });
  await pressControl("Clear all");
  expect(screen.getByText(/2 pinned clips.*pin1.*pin0/s)).toBeOnTheScreen();
  await pressControl("Clear");
  expect(screen.getByText("Nothing copied yet.")).toBeOnTheScreen();
});

test("without Full Access, clips are hidden but can be cleared", async () => {
  const { store } = await openHistory({ hasFullAccess: false });
  expect(screen.queryByText("recent0")).toBeNull();
  await pressControl("Clear all");
  await pressControl("Clear");
  expect(listClipTexts(store)).toEqual([]);
});

test("on Android, the grant instructions lead to the Full Access switch", async () => {
  await renderApp({ platform: "android", hasFullAccess: false });
  await openScreen("Clipboard History");
  await pressControl("Open Setup Guide");
  expect(screen.getByRole("switch", { name: "Full Access" })).toBeOnTheScreen();
});

test("the save button adds the current clipboard", async () => {
  const { clipboard } = await openHistory();
  await clipboard.setText("from another app");
  await pressControl("Save current clipboard");
  expect(screen.getByText("from another app")).toBeOnTheScreen();
});

test("the open screen shows a clip captured on return to the app", async () => {
  const services = await openHistory();
  await pressControl(CAPTURE_SWITCH, "switch");
  await services.clipboard.setText("from another app");
  await returnToApp(services);
  expect(screen.getByText("from another app")).toBeOnTheScreen();
});

test("text copied before capture was turned on is not captured", async () => {
  const services = await openHistory();
  await services.clipboard.setText("password");
  await pressControl(CAPTURE_SWITCH, "switch");
  await returnToApp(services);
  expect(listClipTexts(services.store)).not.toContain("password");
});

test("capture also runs while another screen is open", async () => {
  const services = await renderApp({
    store: createSeededStore({ settings: { captureClipboard: true } }),
  });
  await services.clipboard.setText("from another app");
  await returnToApp(services);
  expect(listClipTexts(services.store)).toEqual(["from another app"]);
});

test.each([
  ["corrupt", '{"version":1,"te', 0, /were damaged/],
  ["newer", '{"version":2}', 0, /saved by a newer version/],
  ["unreadable", "{}", Infinity, /Couldn't read your clips/],
])(
  "%s clips are not shown as an empty history",
  async (_name, text, readFailureCount, message) => {
    const { store } = await renderApp();
    store.set("clip:1", text);
    store.readFailureCount = readFailureCount;
    await openScreen("Clipboard History");
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.queryByText("Nothing copied yet.")).toBeNull();
  },
);
