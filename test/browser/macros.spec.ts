import { expect, test } from "@playwright/test";

import { createMacro, createMacros } from "@test/fixtures/records";

import {
  getAppButton,
  getAppField,
  getAppText,
  navigateBack,
  openHome,
  openScreen,
  showNotesKeyboard,
} from "./support/app";
import { expectNotesText, getAppKeyboard } from "./support/devPage";
import { typeText } from "./support/keyboard";

test("the cursor lands where the editor's cursor mark was set", async ({
  page,
}) => {
  await openHome(page);
  await openScreen(page, "Macros");
  await getAppButton(page, "Add macro").tap();
  await getAppField(page, "Trigger").fill("lg");
  await getAppField(page, "Expansion").fill("log()");
  await getAppField(page, "Expansion").press("ArrowLeft");
  await getAppButton(page, "Cursor mark").tap();
  await expect(getAppText(page, "log(|)")).toBeVisible();
  await getAppButton(page, "Save").tap();

  await typeText(await showNotesKeyboard(page), "lg ");
  await expectNotesText(page, "log(‸) ");
});

test("chips and keys insert at one cursor", async ({ page }) => {
  await openHome(page);
  await openScreen(page, "Macros");
  await getAppButton(page, "Add macro").tap();
  const expansion = getAppField(page, "Expansion");
  await expansion.fill("()");
  await expansion.press("ArrowLeft");
  await getAppButton(page, "Date").tap();
  await typeText(getAppKeyboard(page), "ab");
  await getAppButton(page, "Time").tap();
  await expect(expansion).toHaveValue("({{date}}ab{{time}})");
});

test.describe("in a time zone east of UTC", () => {
  test.use({ timezoneId: "Asia/Kolkata" });

  test("an imported snippet expands with its options", async ({ page }) => {
    const macros = [
      {
        trigger: "tz",
        expansion: "{{time:xxx}}",
        immediate: true,
        variables: true,
      },
    ];
    await openHome(page);
    await openScreen(page, "Macros");
    await getAppButton(page, "Import snippets").tap();
    await getAppField(page, "Converted snippets").fill(
      JSON.stringify({ macros }),
    );
    await getAppButton(page, "Preview").tap();
    await getAppButton(page, "Import").tap();

    await typeText(await showNotesKeyboard(page), "tz");
    await expectNotesText(page, "+05:30‸");
  });
});

test("no macro fires in the Trigger field", async ({ page }) => {
  await openHome(page, { macros: { items: [createMacro("sig")] } });
  await openScreen(page, "Macros");
  await getAppButton(page, "Add macro").tap();
  await getAppField(page, "Trigger").tap();
  await typeText(getAppKeyboard(page), "sig.");
  await expect(getAppField(page, "Trigger")).toHaveValue("sig.");
});

test("leaving the editor with changes asks first", async ({ page }) => {
  await openHome(page);
  await openScreen(page, "Macros");
  await getAppButton(page, "Add macro").tap();
  await getAppField(page, "Trigger").fill("draft");
  await navigateBack(page);
  await getAppButton(page, "Keep editing").tap();
  await expect(getAppField(page, "Trigger")).toHaveValue("draft");
});

test.describe("with 200 macros of 2,000 characters", () => {
  test.beforeEach(async ({ page }) => {
    await openHome(page, {
      macros: { items: createMacros(200, "word ".repeat(400)) },
    });
    await openScreen(page, "Macros");
  });

  test("search finds the last macro", async ({ page }) => {
    await getAppField(page, "Search macros").fill("M199");
    await expect(getAppText(page, "1 found")).toBeVisible();
    await expect(getAppButton(page, "Edit m199")).toBeInViewport();
  });

  test("only the rows near the viewport are rendered", async ({ page }) => {
    await expect(getAppButton(page, "Edit m10")).toBeAttached();
    await expect(getAppButton(page, "Edit m60")).not.toBeAttached();
  });

  test("scrolling reaches the last macro", async ({ page }) => {
    await getAppButton(page, "Edit m0").hover();
    await expect(async () => {
      await page.mouse.wheel(0, 5_000);
      await expect(getAppButton(page, "Edit m199")).toBeInViewport({
        timeout: 200,
      });
    }).toPass({ intervals: [0] });
  });
});
