import { expect, type Page, test } from "@playwright/test";

import { createMacro } from "@test/fixtures/records";

import {
  getNotesField,
  getNotesKeyboard,
  openDevPage,
} from "./support/devPage";
import { BrowserTouchDriver } from "./support/browserTouchDriver";

const selectLayout = async (page: Page, layout: string) => {
  const driver = await BrowserTouchDriver.connect(getNotesKeyboard(page));
  await driver.tapKeys("tools", `layout:${layout}`, "letters");
  return driver;
};

/** A swipe down on Return repeats the indentation and the list marker. */
const typeNextLine = async (driver: BrowserTouchDriver, text: string) => {
  await driver.swipeDown("return");
  await driver.typeText(text);
};

const closeBlock = async (driver: BrowserTouchDriver) => {
  await driver.swipeDown("return");
  await driver.tapKeys("delete", "}");
};

test.beforeEach(({ page }) =>
  openDevPage(page, {
    settings: { longPressMs: 800 },
    macros: { items: [createMacro(";sig", "Best regards,\nAda")] },
  }),
);

test("a ten-line function on the Coding layout", async ({ page }) => {
  const driver = await selectLayout(page, "coding");
  await driver.typeText("function sumEven(items: number[]): string {");
  await typeNextLine(driver, "\tlet total = 0;");
  await typeNextLine(driver, "for (const item of items) {");
  await typeNextLine(driver, "\tif (item % 2 !== 0 || item < 0) {");
  await typeNextLine(driver, "\tcontinue;");
  await closeBlock(driver);
  await typeNextLine(driver, "total += Math.min(item, 99);");
  await closeBlock(driver);
  await typeNextLine(driver, 'return `"${total}"`;');
  await closeBlock(driver);

  await expect(getNotesField(page)).toHaveValue(
    [
      "function sumEven(items: number[]): string {",
      "\tlet total = 0;",
      "\tfor (const item of items) {",
      "\t\tif (item % 2 !== 0 || item < 0) {",
      "\t\t\tcontinue;",
      "\t\t}",
      "\t\ttotal += Math.min(item, 99);",
      "\t}",
      '\treturn `"${total}"`;',
      "}",
    ].join("\n"),
  );
});

test("a shell session in the terminal", async ({ page }) => {
  await page.getByRole("button", { name: "Terminal" }).tap();
  const driver = await selectLayout(page, "coding");
  await driver.typeText("cd ~/pro\t\n");
  await driver.typeText("grep -R 'a_b' *.ts | less\n");
  await driver.tapKeys("q", "up", "ctrl", "w");
  await driver.typeText("wc -l > $OUT && vi ");
  await driver.tapKeys("alt", ".", "return", "escape");
  await driver.typeText(":q!\n");
  await driver.tapKeys("ctrl", "d");

  await expect(page.getByRole("textbox", { name: "Terminal" })).toHaveValue(
    [
      "cd ~/pro<Tab><Enter>",
      "grep -R 'a_b' *.ts | less<Enter>",
      "q<Up><Ctrl+W>wc -l > $OUT && vi <Alt+.><Enter>",
      "<Escape>:q!<Enter>",
      "<Ctrl+D>",
    ].join("\n"),
  );
});

test("a Markdown note with a nested list and a link", async ({ page }) => {
  const driver = await selectLayout(page, "markdown");
  await driver.tapKeys("heading");
  await driver.typeText("Release\n\n");
  await driver.tapKeys("list");
  await driver.typeText("Build");
  await typeNextLine(driver, "iOS");
  await driver.tapKeys("indent");
  await typeNextLine(driver, "Android");
  await typeNextLine(driver, "Read the ");
  await driver.tapKeys("outdent", "link");
  await driver.typeText("guide");
  await driver.tapKeys("next");
  await driver.typeText("https://example.com/a?b=1");
  await driver.tapKeys("next");
  await driver.typeText("\n\nDone.");

  await expect(getNotesField(page)).toHaveValue(
    [
      "# Release",
      "",
      "- Build",
      "  - iOS",
      "  - Android",
      "- Read the [guide](https://example.com/a?b=1)",
      "",
      "Done.",
    ].join("\n"),
  );
});

test("an e-mail with a signature macro", async ({ page }) => {
  const driver = await BrowserTouchDriver.connect(getNotesKeyboard(page));
  await driver.typeText("Hi Grace,\n\n");
  await driver.swipeUp("i");
  await driver.typeText("'ve read the drfat");
  await driver.tapKeys("deleteWord");
  await driver.typeText("draft. Can we talk at 10:30?\n\n;sig ");

  await expect(getNotesField(page)).toHaveValue(
    [
      "Hi Grace,",
      "",
      "I've read the draft. Can we talk at 10:30?",
      "",
      "Best regards,",
      "Ada ",
    ].join("\n"),
  );
});
