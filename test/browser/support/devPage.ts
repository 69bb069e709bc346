import { expect, type Page } from "@playwright/test";

const SHARED_STORE_PREFIX = "precision-keyboard:shared:";

export const getNotesField = (page: Page) =>
  page.getByRole("textbox", { name: "Notes" });

export const getNotesKeyboard = (page: Page) =>
  page.getByTestId("notes-keyboard");

/** The app's screens, without the system keyboard below them. */
export const getApp = (page: Page) => page.getByTestId("app-window");

/** The system keyboard that rises for the app's own fields. */
export const getAppKeyboard = (page: Page) => page.getByTestId("app-keyboard");

const getControls = (page: Page) => page.getByRole("complementary");

export const getSystemSwitch = (page: Page, name: string) =>
  getControls(page).getByRole("switch", { name, exact: true });

/** `records` seeds version 1 records, e.g. `{ settings: { rowMode: 5 } }`. */
export const openDevPage = async (
  page: Page,
  records: Record<string, object> = {},
) => {
  const entries = Object.entries(records).map(([key, fields]) => [
    SHARED_STORE_PREFIX + key,
    JSON.stringify({ version: 1, ...fields }),
  ]);
  await page.addInitScript((seedEntries) => {
    if (sessionStorage.getItem("isSeeded") !== null) return;
    sessionStorage.setItem("isSeeded", "true");
    for (const [key, value] of seedEntries) localStorage.setItem(key, value);
  }, entries);
  await page.goto("/");
  await getNotesKeyboard(page).getByTestId("key-space").waitFor();
};

/** Replaces the text as a host app would, and selects `start` to `end`. */
export const setNotesText = async (
  page: Page,
  text: string,
  start = text.length,
  end = start,
) => {
  const field = getNotesField(page);
  await field.fill(text);
  await field.evaluate(
    (element: HTMLTextAreaElement, range) =>
      element.setSelectionRange(range.start, range.end),
    { start, end },
  );
};

/** `expected` marks the cursor with ‸. */
export const expectNotesText = (page: Page, expected: string) =>
  expect
    .poll(() =>
      getNotesField(page).evaluate(
        ({ value, selectionStart }: HTMLTextAreaElement) =>
          `${value.slice(0, selectionStart)}‸${value.slice(selectionStart)}`,
      ),
    )
    .toBe(expected);

/** Presses a button under Phone controls, such as "Android" or "Force-quit". */
export const pressControl = (page: Page, name: string) =>
  getControls(page).getByRole("button", { name }).click();
