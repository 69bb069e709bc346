import type { Scenario } from "../replay/scenario";
import { readEntry, startKeyboard } from "./keyboard";

const SMALL_PHONE = { width: 320, screenHeight: 568 };
const PHONE_IN_LANDSCAPE = { width: 844, screenHeight: 390, isLandscape: true };
const LARGE_TABLET = { width: 1366, screenHeight: 1024, isLandscape: true };

const openSettingsPanel = (scenario: Partial<Scenario>) => {
  const keyboard = startKeyboard(scenario);
  keyboard.driver.tapKey("tools");
  keyboard.driver.tapKey("settings");
  return keyboard;
};

test("five rows on a large tablet are at least 340 pt high", () => {
  const { phone } = startKeyboard({
    traits: LARGE_TABLET,
    settings: { rowMode: 5 },
  });
  expect(phone.drawing.height).toBeGreaterThanOrEqual(340);
});

describe("a phone in landscape", () => {
  test("has the Markdown keys in the utility row", () => {
    const { driver } = startKeyboard({
      traits: PHONE_IN_LANDSCAPE,
      settings: { layout: "markdown" },
    });
    expect(driver.findKey("bold")?.cell.y).toBe(driver.findKey("undo")?.cell.y);
  });

  test("keeps hints legible at the smallest height", () => {
    const { driver } = startKeyboard({
      traits: PHONE_IN_LANDSCAPE,
      settings: { landscapeHeightPct: 75 },
    });
    expect(driver.findKey("2")?.box.labels[1].size).toBeGreaterThan(9);
  });

  test("changes its own height setting", () => {
    const { phone, driver } = openSettingsPanel({
      traits: PHONE_IN_LANDSCAPE,
      settings: { heightPct: 90 },
    });
    driver.tapKey("taller");
    expect(readEntry(phone, "shared", "settings")).toMatchObject({
      heightPct: 90,
      landscapeHeightPct: 105,
    });
  });
});

describe("a height that the screen limits", () => {
  const scenario = {
    traits: SMALL_PHONE,
    settings: { layout: "markdown", heightPct: 140 },
  };

  test("is labelled with the height in effect", () => {
    expect(
      openSettingsPanel(scenario).driver.findKey("height")?.spokenName,
    ).toBe("Height 126%");
  });

  test("disables Taller", () => {
    expect(
      openSettingsPanel(scenario).driver.findKey("taller")?.isEnabled,
    ).toBe(false);
  });

  test("shrinks at the first tap on Shorter", () => {
    const { driver } = openSettingsPanel(scenario);
    driver.tapKey("shorter");
    expect(driver.findKey("height")?.spokenName).toBe("Height 125%");
  });
});

test("a wide spacebar replaces the comma key", () => {
  const { driver } = startKeyboard({ settings: { wideSpacebar: true } });
  expect(driver.findKey(",")).toBeUndefined();
});
