import { fireEvent, screen } from "@testing-library/react-native";

import { layOutView, openPreviewScreen } from "./previewHelpers";
import { activateButton, pressControl, readStoredFields } from "./renderApp";

jest.useFakeTimers();

const getSwitch = (name: string) => screen.getByRole("switch", { name });

test.each([
  ["Double-space period", { doubleSpace: false }],
  ["Automatic capitals", { autoCapitals: true }],
  ["Letter-pair weighting", { letterPairs: false }],
  ["Slide on space", { spaceSlide: false }],
])("the %j switch saves %j", async (name, expectedFields) => {
  const { store } = await openPreviewScreen("Typing");
  await pressControl(name, "switch");
  expect(readStoredFields(store, "settings")).toMatchObject(expectedFields);
});

test.each([
  ["Swipe distance", "swipeDistance", 30],
  ["Trackpad speed", "trackpadSpeedPct", 150],
])("the %j slider saves %s", async (label, settingName, value) => {
  const { store } = await openPreviewScreen("Typing");
  fireEvent(screen.getByLabelText(label), "valueChange", value);
  expect(readStoredFields(store, "settings")[settingName]).toBe(value);
});

test("the wide spacebar removes the preview's comma key", async () => {
  await openPreviewScreen("Typing");
  expect(screen.getByLabelText("Comma")).toBeOnTheScreen();
  await pressControl("Wide spacebar", "switch");
  expect(screen.queryByLabelText("Comma")).toBeNull();
});

describe("Raw mode", () => {
  test("shows the typing aids as off", async () => {
    await openPreviewScreen("Typing", { raw: true, autoCapitals: true });
    const overridden = screen.getAllByRole("switch", {
      disabled: true,
      checked: false,
    });
    expect(overridden).toEqual(
      [
        "Double-space period",
        "Automatic capitals",
        "Letter-pair weighting",
      ].map(getSwitch),
    );
  });

  test("keeps their values for when it is off again", async () => {
    await openPreviewScreen("Typing", { autoCapitals: true });
    await pressControl("Raw mode", "switch");
    await pressControl("Raw mode", "switch");
    expect(getSwitch("Automatic capitals")).toBeChecked();
  });
});

describe("a setting with no effect on the user's layout", () => {
  test("indent is tried on Coding, and the saved layout stays", async () => {
    const { store } = await openPreviewScreen("Typing", { layout: "standard" });
    await pressControl("2 spaces", "radio");
    await layOutView("preview-keyboard");
    expect(screen.getByTestId("key-tab")).toBeOnTheScreen();
    expect(readStoredFields(store, "settings")).toMatchObject({
      layout: "standard",
      indent: "2",
    });
  });

  test("automatic capitals are tried on Standard", async () => {
    await openPreviewScreen("Typing", { layout: "coding" });
    await pressControl("Automatic capitals", "switch");
    await layOutView("preview-keyboard");
    await activateButton("A");
    expect(screen.getByTestId("preview-text")).toHaveTextContent("A");
  });
});
