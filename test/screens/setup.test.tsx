import { act, fireEvent, screen } from "@testing-library/react-native";

import { MemoryStore } from "@test/standIns/memoryStore";

import { pressControl, renderApp, SAVE_FAILURE } from "./renderApp";

jest.useFakeTimers();

const renderFirstLaunch = (platform: "ios" | "android") =>
  renderApp({ platform, store: new MemoryStore(), hasFullAccess: false });

test("after Continue, the next launch opens Home", async () => {
  const { store } = await renderFirstLaunch("ios");
  await pressControl("Continue");
  await screen.unmountAsync();
  await renderApp({ store });
  expect(screen.getByLabelText("Try the keyboard")).toBeOnTheScreen();
});

test("the status refreshes on return to the app", async () => {
  const { keyboardSystem } = await renderFirstLaunch("ios");
  expect(screen.getByRole("status", { name: "Full Access" })).toHaveTextContent(
    /No$/,
  );
  await act(async () => keyboardSystem.setStatus({ hasFullAccess: true }));
  expect(screen.getByRole("status", { name: "Full Access" })).toHaveTextContent(
    /Yes$/,
  );
});

test("Open Settings opens the system settings", async () => {
  const { keyboardSystem } = await renderFirstLaunch("ios");
  await pressControl("Open Settings");
  expect(keyboardSystem.openSettingsCount).toBe(1);
});

test.each([
  [150, 1],
  [500, 2],
])("two presses %i ms apart count as %i", async (intervalMs, expectedCount) => {
  const { keyboardSystem } = await renderFirstLaunch("ios");
  fireEvent.press(screen.getByRole("button", { name: "Open Settings" }));
  await act(() => jest.advanceTimersByTimeAsync(intervalMs));
  await pressControl("Open Settings");
  expect(keyboardSystem.openSettingsCount).toBe(expectedCount);
});

describe("on Android", () => {
  test("Full Access is a switch", async () => {
    const { keyboardSystem } = await renderFirstLaunch("android");
    await pressControl("Full Access", "switch");
    expect(keyboardSystem.getStatus().hasFullAccess).toBe(true);
  });

  test("a failure to save Full Access is shown", async () => {
    const { keyboardSystem } = await renderFirstLaunch("android");
    keyboardSystem.setFullAccess = () => {
      throw new Error("Simulated write failure");
    };
    await pressControl("Full Access", "switch");
    expect(screen.getByText(SAVE_FAILURE)).toBeOnTheScreen();
    expect(
      screen.getByRole("switch", { name: "Full Access" }),
    ).not.toBeChecked();
  });

  test("a button opens the keyboard picker", async () => {
    const { keyboardSystem } = await renderFirstLaunch("android");
    await pressControl("Choose keyboard");
    expect(keyboardSystem.showPickerCount).toBe(1);
  });
});
