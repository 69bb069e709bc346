import type { Locator } from "@playwright/test";

import { getCenter } from "@/keyboard/engine/geometry";

import { Touchscreen } from "./touchscreen";

export const getKey = (keyboard: Locator, keyId: string) =>
  keyboard.getByTestId(`key-${keyId}`);

/** The pressed key, its preview or popup, and the notice. */
export const getOverlays = (keyboard: Locator) =>
  keyboard.getByTestId("keyboard-overlays");

export const getElementCenter = async (locator: Locator) =>
  getCenter((await locator.boundingBox())!);

export const getElementHeight = async (locator: Locator) =>
  (await locator.boundingBox())!.height;

/** Puts a finger on a key, slides it by the distances in pt and leaves it there. */
export const pressKey = async (
  keyboard: Locator,
  keyId: string,
  distanceX = 0,
  distanceY = 0,
) => {
  const touchscreen = await Touchscreen.connect(keyboard.page());
  const center = await getElementCenter(getKey(keyboard, keyId));
  await Promise.all([
    touchscreen.press(center),
    touchscreen.moveBy(distanceX, distanceY),
  ]);
  return touchscreen;
};

/** Holds a key, slides to the popup cell with `label` and releases it. */
export const chooseFromPopup = async (
  keyboard: Locator,
  keyId: string,
  label: string,
) => {
  const touchscreen = await pressKey(keyboard, keyId);
  await touchscreen.moveTo(
    await getElementCenter(getOverlays(keyboard).getByText(label)),
  );
  await touchscreen.release();
};

const swipeBy = async (key: Locator, distanceX: number, distanceY: number) => {
  const touchscreen = await Touchscreen.connect(key.page());
  const center = await getElementCenter(key);
  // Sent without round trips, so a slow machine cannot turn it into a hold.
  await Promise.all([
    touchscreen.press(center),
    touchscreen.moveBy(distanceX, distanceY),
    touchscreen.release(),
  ]);
};

/** Swipes `distanceY` pt from the key's centre; a negative distance is up. */
export const swipeKey = (keyboard: Locator, keyId: string, distanceY: number) =>
  swipeBy(getKey(keyboard, keyId), 0, distanceY);

export const swipeKeySideways = (
  keyboard: Locator,
  keyId: string,
  distanceX: number,
) => swipeBy(getKey(keyboard, keyId), distanceX, 0);

export const tapKeys = async (keyboard: Locator, ...keyIds: string[]) => {
  for (const keyId of keyIds) await getKey(keyboard, keyId).tap();
};

/** Taps the key of each character; all must be on the current panel. */
export const typeText = (keyboard: Locator, text: string) =>
  tapKeys(
    keyboard,
    ...Array.from(text, (character) =>
      character === " " ? "space" : character,
    ),
  );
