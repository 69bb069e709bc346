import { expect, type Page, test } from "@playwright/test";

import {
  expectNotesText,
  getNotesField,
  getNotesKeyboard,
  getSystemSwitch,
  openDevPage,
  pressControl,
  setNotesText,
} from "./support/devPage";
import {
  getKey,
  getOverlays,
  pressKey,
  tapKeys,
  typeText,
} from "./support/keyboard";

const selectField = async (page: Page, name: string) => {
  await page
    .getByTestId("notes-phone")
    .getByRole("button", { name, exact: true })
    .click();
  return page.getByRole("textbox", { name, exact: true });
};

test.describe("field kinds", () => {
  test.beforeEach(({ page }) =>
    openDevPage(page, {
      macros: {
        items: [
          { id: "1", trigger: "pw", expansion: "expanded", enabled: true },
        ],
      },
    }),
  );

  test("a password field expands no macro", async ({ page }) => {
    const field = await selectField(page, "Password");
    await typeText(getNotesKeyboard(page), "pw ");
    await expect(field).toHaveValue("pw ");
  });

  test("a password field disables copy", async ({ page }) => {
    await selectField(page, "Password");
    await expect(getKey(getNotesKeyboard(page), "copy")).toBeDisabled();
  });

  for (const [name, action] of [
    ["URL", "Go"],
    ["E-mail", "Send"],
  ]) {
    test(`Return performs ${action} in the ${name} field`, async ({ page }) => {
      await selectField(page, name);
      await getNotesKeyboard(page).getByRole("button", { name: action }).tap();
      await expect(
        page.getByTestId("notes-phone").getByRole("status"),
      ).toContainText(`“${action}”`, { ignoreCase: true });
    });
  }

  test("a number field gets the number pad", async ({ page }) => {
    const keyboard = getNotesKeyboard(page);
    const field = await selectField(page, "Number");
    await typeText(keyboard, "-1.5");
    await expect(field).toHaveValue("-1.5");
    await expect(getKey(keyboard, "q")).toBeHidden();
  });

  test("a terminal receives key events", async ({ page }) => {
    const field = await selectField(page, "Terminal");
    await tapKeys(
      getNotesKeyboard(page),
      "l",
      "s",
      "ctrl",
      "c",
      "escape",
      "up",
    );
    await expect(field).toHaveValue("ls<Ctrl+C><Escape><Up>");
  });
});

test.describe("without Full Access", () => {
  test.beforeEach(async ({ page }) => {
    await openDevPage(page, { settings: { layout: "coding" } });
    await getSystemSwitch(page, "Full Access").uncheck();
  });

  test("keys type without haptics", async ({ page }) => {
    await typeText(getNotesKeyboard(page), "ok");
    await expectNotesText(page, "ok‸");
    await expect(page.getByTestId("haptic-indicator")).toHaveAttribute(
      "data-count",
      "0",
    );
  });

  for (const method of ["tap", "click"] as const) {
    test(`a ${method} on the disabled paste key gives the reason`, async ({
      page,
    }) => {
      const keyboard = getNotesKeyboard(page);
      await expect(getKey(keyboard, "paste")).toBeDisabled();
      await getKey(keyboard, "paste")[method]({ force: true });
      await expect(keyboard.locator("[aria-live]")).toContainText(
        "needs Full Access",
      );
    });
  }

  test("iOS ignores the app's settings", async ({ page }) => {
    await expect(getKey(getNotesKeyboard(page), "space")).toContainText(
      "Standard",
    );
  });

  test("Android follows the app's settings", async ({ page }) => {
    await pressControl(page, "Android");
    await expect(getKey(getNotesKeyboard(page), "space")).toContainText(
      "Coding",
    );
  });
});

test.describe("feedback", () => {
  test("each press plays one haptic", async ({ page }) => {
    await openDevPage(page);
    await typeText(getNotesKeyboard(page), "ok");
    await expect(page.getByTestId("haptic-indicator")).toHaveAttribute(
      "data-count",
      "2",
    );
  });

  test("a press plays a sound when sound is on", async ({ page }) => {
    await openDevPage(page, { settings: { sound: true } });
    await page.evaluate(() => {
      OscillatorNode.prototype.stop = () => {
        document.body.dataset.hasPlayedSound = "true";
      };
    });
    await typeText(getNotesKeyboard(page), "a");
    await expect(page.locator("body")).toHaveAttribute("data-has-played-sound");
  });
});

test.describe("below 85% height, a popup", () => {
  test.beforeEach(({ page }) =>
    openDevPage(page, { settings: { heightPct: 75 } }),
  );

  /** Returns the accent's top edge, in pt below the keyboard's. */
  const measurePopupTop = async (page: Page) => {
    const keyboard = getNotesKeyboard(page);
    await pressKey(keyboard, "n");
    const accent = await getOverlays(keyboard).getByText("ñ").boundingBox();
    return accent!.y - (await keyboard.boundingBox())!.y;
  };

  test("sits above the keyboard on Android", async ({ page }) => {
    await pressControl(page, "Android");
    expect(await measurePopupTop(page)).toBeLessThan(0);
  });

  test("stays inside the keyboard on iOS", async ({ page }) => {
    expect(await measurePopupTop(page)).toBeGreaterThanOrEqual(0);
  });
});

test.describe("the case key on a selection of four sentences", () => {
  const TEXT = "one. two. three. four.";

  const changeCaseOfAll = async (page: Page) => {
    await setNotesText(page, TEXT, 0, TEXT.length);
    await tapKeys(getNotesKeyboard(page), "cycleCase");
  };

  test.beforeEach(({ page }) => openDevPage(page));

  test("is refused on iOS, which drops its middle", async ({ page }) => {
    await changeCaseOfAll(page);
    await expect(
      getNotesKeyboard(page).getByTestId("keyboard-notice"),
    ).toContainText(/select/i);
    await expect(getNotesField(page)).toHaveValue(TEXT);
  });

  test("works on Android", async ({ page }) => {
    await pressControl(page, "Android");
    await changeCaseOfAll(page);
    await expect(getNotesField(page)).toHaveValue("One. Two. Three. Four.");
  });
});
