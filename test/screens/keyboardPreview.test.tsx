import { act, screen } from "@testing-library/react-native";

import { openPreviewScreen } from "./previewHelpers";
import { activateButton, createSeededStore, pressControl } from "./renderApp";

jest.useFakeTimers();

const openPreview = (options?: Parameters<typeof openPreviewScreen>[2]) =>
  openPreviewScreen("Layout & Size", {}, options);

test("the preview uses the app's remaps without Full Access", async () => {
  const remap = {
    id: "1",
    layout: "standard",
    keyId: "q",
    primary: "ä",
    longPress: [],
  };
  await openPreview({
    hasFullAccess: false,
    store: createSeededStore({ remaps: { items: [remap] } }),
  });
  await activateButton("ä");
  expect(screen.getByTestId("preview-text")).toHaveTextContent("ä");
});

test("the preview cannot paste without Full Access", async () => {
  await openPreview({ hasFullAccess: false });
  expect(screen.getByLabelText("Paste")).toBeDisabled();
});

test.each([
  [true, 1],
  [false, 0],
])(
  "with hasFullAccess %s, a key plays %i impacts",
  async (hasFullAccess, expectedCount) => {
    const { haptics } = await openPreview({ hasFullAccess });
    await activateButton("a");
    expect(haptics.impactCount).toBe(expectedCount);
  },
);

test("a new layout keeps the typed text", async () => {
  await openPreview();
  await activateButton("a");
  await pressControl("Markdown", "radio");
  await activateButton("Bold");
  expect(screen.getByTestId("preview-text")).toHaveTextContent("a****");
});

test("repeated quick settings on the preview move the slider", async () => {
  await openPreview();
  await activateButton("Tools");
  await activateButton("Keyboard settings");
  await activateButton("Taller keyboard");
  await activateButton("Taller keyboard");
  expect(screen.getByLabelText("Height")).toHaveAccessibilityValue({
    text: "110%",
  });
});

test("a quick setting on the preview keeps its panel open", async () => {
  await openPreview();
  await activateButton("Tools");
  await activateButton("Keyboard settings");
  await activateButton("Taller keyboard");
  await act(() => jest.advanceTimersByTimeAsync(500));
  expect(screen.getByLabelText("Taller keyboard")).toBeOnTheScreen();
});
