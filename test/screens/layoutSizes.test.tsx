import { fireEvent, screen } from "@testing-library/react-native";

import { openPreviewScreen } from "./previewHelpers";
import { pressControl, readStoredFields } from "./renderApp";

jest.useFakeTimers();

const openLayout = (width: number, height: number, settings = {}) =>
  openPreviewScreen("Layout & Size", settings, {
    viewportSize: { width, height },
  });

test("the position is saved", async () => {
  const { store } = await openLayout(390, 844);
  await pressControl("Split", "radio");
  expect(readStoredFields(store, "settings").position).toBe("split");
});

test("a phone's landscape height is a setting of its own", async () => {
  const { store } = await openLayout(390, 844, { heightPct: 120 });
  fireEvent(screen.getByLabelText("Height in landscape"), "valueChange", 80);
  expect(readStoredFields(store, "settings")).toMatchObject({
    heightPct: 120,
    landscapeHeightPct: 80,
  });
});

test("a tablet has one height", async () => {
  await openLayout(1180, 820);
  expect(screen.getAllByLabelText(/^Height/)).toHaveLength(1);
});

test.each([
  [390, 844, "Height", "140%"],
  [320, 568, "Height", "126% (max)"],
  [390, 844, "Height in landscape", "116% (max)"],
  [844, 390, "Height in landscape", "116% (max)"],
  [844, 390, "Height in portrait", "140%"],
])(
  "at %i × %i, the tallest %j reads %j",
  async (width, height, label, expectedText) => {
    await openLayout(width, height, {
      layout: "markdown",
      heightPct: 140,
      landscapeHeightPct: 140,
    });
    expect(screen.getByLabelText(label)).toHaveAccessibilityValue({
      text: expectedText,
    });
  },
);
