import { expect, type Page, test } from "@playwright/test";

import {
  getAppButton,
  getAppField,
  getAppText,
  openHome,
  openScreen,
} from "./support/app";
import {
  expectNotesText,
  getApp,
  getAppKeyboard,
  getNotesField,
  getNotesKeyboard,
  getSystemSwitch,
  openDevPage,
  pressControl,
  setNotesText,
} from "./support/devPage";
import {
  getElementHeight,
  getKey,
  tapKeys,
  typeText,
} from "./support/keyboard";

const showView = (page: Page, name: string) =>
  page.getByRole("navigation").getByRole("button", { name }).tap();

test("no request leaves localhost", async ({ page }) => {
  const hostnames = new Set<string>();
  page.on("request", (request) =>
    hostnames.add(new URL(request.url()).hostname),
  );
  page.on("websocket", (socket) =>
    hostnames.add(new URL(socket.url()).hostname),
  );
  await openDevPage(page);
  await tapKeys(getNotesKeyboard(page), "a", "tools", "emoji", "😀");
  expect([...hostnames]).toEqual(["localhost"]);
});

test.describe("in a wide window", () => {
  test.beforeEach(({ page }) => openDevPage(page));

  test("only the system's switches carry their labels", async ({ page }) => {
    const labelled = page.getByLabel(/Keyboard enabled|Full Access/);
    await getAppButton(page, "Continue").waitFor();
    await expect(labelled).toHaveCount(2);
    await getAppButton(page, "Continue").tap();
    await getAppField(page, "Try the keyboard").waitFor();
    await expect(labelled).toHaveCount(2);
  });

  test("both phones are in view", async ({ page }) => {
    await expect(getNotesKeyboard(page)).toBeInViewport({ ratio: 0.99 });
    await expect(getApp(page)).toBeInViewport({ ratio: 0.99 });
  });

  test("a disabled keyboard does not appear", async ({ page }) => {
    await getSystemSwitch(page, "Keyboard enabled").uncheck();
    await getNotesField(page).tap();
    await expect(getNotesKeyboard(page)).toBeHidden();
  });

  test("the switches survive a reload", async ({ page }) => {
    await getSystemSwitch(page, "Full Access").uncheck();
    await page.reload();
    await expect(getSystemSwitch(page, "Full Access")).not.toBeChecked();
    await expect(getSystemSwitch(page, "Keyboard enabled")).toBeChecked();
  });

  test("the keyboard follows the browser's colour scheme", async ({ page }) => {
    await page.emulateMedia({ colorScheme: "dark" });
    await expect(getNotesKeyboard(page)).toHaveCSS(
      "background-color",
      "rgb(11, 17, 32)",
    );
  });

  test("the keyboard appears anew when the field gains focus", async ({
    page,
  }) => {
    const keyboard = getNotesKeyboard(page);
    await tapKeys(keyboard, "symbols");
    await getNotesField(page).blur();
    await getNotesField(page).focus();
    await expect(getKey(keyboard, "q")).toBeVisible();
  });

  test("a tap after a phone control lands on the panel in view", async ({
    page,
  }) => {
    const keyboard = getNotesKeyboard(page);
    await tapKeys(keyboard, "symbols");
    await getSystemSwitch(page, "Dark mode").check();
    await tapKeys(keyboard, "#", "$");
    await expectNotesText(page, "#$‸");
    await expect(getNotesField(page)).toBeFocused();
  });

  test("a setting saved in the app reaches Notes before its next tap", async ({
    page,
  }) => {
    await getAppButton(page, "Continue").tap();
    await openScreen(page, "Layout & Size");
    await getApp(page).getByRole("radio", { name: "Markdown" }).tap();
    await tapKeys(getNotesKeyboard(page), "bold");
    await expectNotesText(page, "**‸**");
  });

  test("force-quit restarts the keyboard and keeps the text", async ({
    page,
  }) => {
    const keyboard = getNotesKeyboard(page);
    await tapKeys(keyboard, "a", "shift");
    await pressControl(page, "Force-quit");
    await typeText(keyboard, "b");
    await expectNotesText(page, "ab‸");
  });

  test("sample macros expand", async ({ page }) => {
    await pressControl(page, "Load sample data");
    await tapKeys(getNotesKeyboard(page), "symbols", "@", "@", "space");
    await expectNotesText(page, "ada@example.com ‸");
  });

  test("reset restores the default settings", async ({ page }) => {
    const keyboard = getNotesKeyboard(page);
    await tapKeys(keyboard, "tools", "layout:coding");
    await pressControl(page, "Reset phone");
    await expect(getKey(keyboard, "space")).toContainText("Standard");
  });
});

test.describe("with localStorage full", () => {
  test.beforeEach(async ({ page }) => {
    await openHome(page);
    await page.evaluate(() => {
      let padding = "";
      for (let length = 2 ** 23; length >= 1; length /= 2) {
        try {
          localStorage.setItem("padding", padding + "x".repeat(length));
          padding += "x".repeat(length);
        } catch {
          // `length` exceeds the remaining quota; half of it may fit.
        }
      }
    });
  });

  test("Notes copies and pastes", async ({ page }) => {
    await setNotesText(page, "ab", 0, 2);
    await tapKeys(getNotesKeyboard(page), "copy", "c", "paste");
    await expectNotesText(page, "cab‸");
  });

  test("Notes switches to the terminal", async ({ page }) => {
    await page.getByRole("button", { name: "Terminal" }).tap();
    await tapKeys(getNotesKeyboard(page), "escape");
    await expect(page.getByRole("textbox", { name: "Terminal" })).toHaveValue(
      "<Escape>",
    );
  });

  test("a clip that was not saved is not listed", async ({ page }) => {
    await setNotesText(page, "ab", 0, 2);
    await tapKeys(getNotesKeyboard(page), "copy");
    await openScreen(page, "Clipboard History");
    await expect(getAppText(page, "Nothing copied yet.")).toBeVisible();
  });
});

test("Open Settings leads to the system's switches", async ({ page }) => {
  await openDevPage(page);
  await getAppButton(page, "Open Settings").click();
  await expect(getSystemSwitch(page, "Keyboard enabled")).toBeFocused();
});

test.describe("in the app's own fields", () => {
  test.beforeEach(async ({ page }) => {
    await openHome(page);
    await openScreen(page, "Macros");
    await getAppButton(page, "Add macro").tap();
    await getAppField(page, "Trigger").tap();
  });

  test("the keyboard edits a controlled input at its cursor", async ({
    page,
  }) => {
    await tapKeys(getAppKeyboard(page), "g", "wordLeft", "s", "i");
    await expect(getAppField(page, "Trigger")).toHaveValue("sig");
  });

  test("the keyboard stays until a slow press on Save ends", async ({
    page,
  }) => {
    await typeText(getAppKeyboard(page), "hi");
    await getAppField(page, "Expansion").tap();
    await typeText(getAppKeyboard(page), "hello");
    await getAppButton(page, "Save").click({ delay: 300 });
    await expect(getAppButton(page, "Add macro")).toBeVisible();
    await expect(getAppText(page, "hello")).toBeVisible();
    await expect(getAppKeyboard(page)).toBeHidden();
  });
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 667, height: 375 },
]) {
  test.describe(`in a ${viewport.width}×${viewport.height} window`, () => {
    test.use({ viewport, isMobile: true });
    test.beforeEach(({ page }) => openDevPage(page));

    test("the keyboard types and leaves room for the text", async ({
      page,
    }) => {
      const keyboard = getNotesKeyboard(page);
      await typeText(keyboard, "qp 0");
      await expectNotesText(page, "qp 0‸");
      expect(await getElementHeight(keyboard)).toBeLessThanOrEqual(
        viewport.height * 0.6,
      );
      await expect(getNotesField(page)).toBeInViewport({ ratio: 0.99 });
    });

    test("the app replaces Notes", async ({ page }) => {
      await expect(getApp(page)).toBeHidden();
      await showView(page, "App");
      await expect(getApp(page)).toBeVisible();
      await expect(getNotesKeyboard(page)).toBeHidden();
    });

    test("the controls reach the keyboard", async ({ page }) => {
      await showView(page, "Controls");
      await getSystemSwitch(page, "Full Access").uncheck();
      await showView(page, "Notes");
      await expect(getKey(getNotesKeyboard(page), "paste")).toBeDisabled();
    });
  });
}

test("the system bars of the app's phone follow the app's theme", async ({
  page,
}) => {
  await openDevPage(page, { settings: { theme: "dark" } });
  await expect(page.getByTestId("app-phone")).toHaveCSS("color-scheme", "dark");
});
