import type { Page } from "@playwright/test";

import {
  getApp,
  getNotesField,
  getNotesKeyboard,
  openDevPage,
} from "./devPage";
import { Touchscreen } from "./touchscreen";

export const getAppButton = (page: Page, name: string) =>
  getApp(page).getByRole("button", { name, exact: true });

export const getAppField = (page: Page, name: string) =>
  getApp(page).getByRole("textbox", { name, exact: true });

/** Ignores the screens that are covered in the stack. */
export const getAppText = (page: Page, text: string | RegExp) =>
  getApp(page).getByText(text).filter({ visible: true });

export const getPreview = (page: Page) => page.getByTestId("preview-keyboard");

/** Shows only the app, in a window of `size`. */
export const resizeApp = async (
  page: Page,
  size = { width: 320, height: 568 },
) => {
  await page.setViewportSize(size);
  await page.getByRole("navigation").getByText("App").tap();
};

/** Starts from a fresh install and continues from the Setup Guide to Home. */
export const openHome = async (
  page: Page,
  records?: Record<string, object>,
) => {
  await openDevPage(page, records);
  await getAppButton(page, "Continue").tap();
};

/** Opens a screen from Home. */
export const openScreen = (page: Page, title: string) =>
  getApp(page)
    .getByRole("button", { name: `${title},` })
    .tap();

export const getBackButton = (page: Page) =>
  getApp(page).getByRole("link", { name: /back$/ });

export const navigateBack = (page: Page) => getBackButton(page).tap();

/** Moves the focus to Notes, so that its keyboard appears anew. */
export const showNotesKeyboard = async (page: Page) => {
  await getNotesField(page).blur();
  await getNotesField(page).focus();
  return getNotesKeyboard(page);
};

/** Drags the first slider from its centre to `fraction` of its width. */
export const dragSlider = async (page: Page, fraction: number) => {
  const slider = getApp(page).getByRole("slider").first();
  await slider.tap({ trial: true });
  const { x, y, width, height } = (await slider.boundingBox())!;
  const touchscreen = await Touchscreen.connect(page);
  await touchscreen.press({ x: x + width / 2, y: y + height / 2 });
  await touchscreen.moveBy((fraction - 0.5) * width, 0);
  await touchscreen.release();
};
