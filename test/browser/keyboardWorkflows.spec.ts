import { expect, type Page, test } from "@playwright/test";

import { createMacro } from "@test/fixtures/records";

import {
  getNotesField,
  getNotesKeyboard,
  openDevPage,
} from "./support/devPage";
import { TouchTypist } from "./support/touchTypist";

const selectLayout = async (page: Page, layout: string) => {
  const typist = await TouchTypist.connect(getNotesKeyboard(page));
  await typist.tapKeys("tools", `layout:${layout}`, "letters");
  return typist;
};

/** A swipe down on Return repeats the indentation and the list marker. */
const typeNextLine = async (typist: TouchTypist, text: string) => {
  await typist.swipeDown("return");
  await typist.typeText(text);
};

const closeBlock = async (typist: TouchTypist) => {
  await typist.swipeDown("return");
  await typist.tapKeys("delete", "}");
};

test.beforeEach(({ page }) =>
  openDevPage(page, {
    settings: { longPressMs: 800 },
    macros: { items: [createMacro(";sig", "Best regards,\nAda")] },
  }),
);

test("a ten-line function on the Coding layout", async ({ page }) => {
  const typist = await selectLayout(page, "coding");
  await typist.typeText("function sumEven(items: number[]): string {");
  await typeNextLine(typist, "\tlet total = 0;");
  await typeNextLine(typist, "for (const item of items) {");
  await typeNextLine(typist, "\tif (item % 2 !== 0 || item < 0) {");
  await typeNextLine(typist, "\tcontinue;");
  await closeBlock(typist);
  await typeNextLine(typist, "total += Math.min(item, 99);");
  await closeBlock(typist);
  await typeNextLine(typist, 'return `"${total}"`;');
  await closeBlock(typist);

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
  const typist = await selectLayout(page, "coding");
  await typist.typeText("cd ~/pro\t\n");
  await typist.typeText("grep -R 'a_b' *.ts | less\n");
  await typist.tapKeys("q", "up", "ctrl", "w");
  await typist.typeText("wc -l > $OUT && vi ");
  await typist.tapKeys("alt", ".", "return", "escape");
  await typist.typeText(":q!\n");
  await typist.tapKeys("ctrl", "d");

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
  const typist = await selectLayout(page, "markdown");
  await typist.tapKeys("heading");
  await typist.typeText("Release\n\n");
  await typist.tapKeys("list");
  await typist.typeText("Build");
  await typeNextLine(typist, "iOS");
  await typist.tapKeys("indent");
  await typeNextLine(typist, "Android");
  await typeNextLine(typist, "Read the ");
  await typist.tapKeys("outdent", "link");
  await typist.typeText("guide");
  await typist.tapKeys("wordRight", "deleteWord");
  await typist.typeText("https://example.com/a?b=1");
  await typist.tapKeys("wordRight");
  await typist.typeText("\n\nDone.");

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
  const typist = await TouchTypist.connect(getNotesKeyboard(page));
  await typist.typeText("Hi Grace,\n\n");
  await typist.swipeUp("i");
  await typist.typeText("'ve read the drfat");
  await typist.tapKeys("deleteWord");
  await typist.typeText("draft. Can we talk at 10:30?\n\n;sig ");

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
