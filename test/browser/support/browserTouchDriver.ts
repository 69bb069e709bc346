import type { Locator } from "@playwright/test";

import { getElementCenter, getKey } from "./keyboard";
import { Touchscreen } from "./touchscreen";

const SWIPE_DISTANCE = 24;

const WHITESPACE_KEY_IDS: Record<string, string> = {
  " ": "space",
  "\n": "return",
  "\t": "tab",
};

/** Types with one finger, by touch events at the centres of the drawn keys. */
export class BrowserTouchDriver {
  private constructor(
    private readonly keyboard: Locator,
    private readonly touchscreen: Touchscreen,
  ) {}

  static async connect(keyboard: Locator) {
    return new BrowserTouchDriver(
      keyboard,
      await Touchscreen.connect(keyboard.page()),
    );
  }

  async tapKeys(...keyIds: string[]) {
    for (const keyId of keyIds) await this.touchKey(this.getKeyById(keyId), 0);
  }

  swipeDown(keyId: string) {
    return this.touchKey(this.getKeyById(keyId), SWIPE_DISTANCE);
  }

  swipeUp(keyId: string) {
    return this.touchKey(this.getKeyById(keyId), -SWIPE_DISTANCE);
  }

  /**
   * A capital follows a tap on shift, and a symbol without a key is a swipe down
   * on the key that shows it as its hint.
   */
  async typeText(text: string) {
    for (const character of text) {
      const lowercase = character.toLowerCase();
      const key = this.getKeyById(WHITESPACE_KEY_IDS[character] ?? lowercase);
      if (character !== lowercase) await this.tapKeys("shift");
      if (await key.isVisible()) await this.touchKey(key, 0);
      else await this.touchKey(this.getKeyByHint(character), SWIPE_DISTANCE);
    }
  }

  /** Coding has two Tab keys in a terminal. */
  private getKeyById(keyId: string) {
    return getKey(this.keyboard, keyId).first();
  }

  private getKeyByHint(hint: string) {
    return this.keyboard
      .getByTestId(/^key-/)
      .filter({ has: this.keyboard.page().getByText(hint, { exact: true }) })
      .first();
  }

  private async touchKey(key: Locator, distanceY: number) {
    const center = await getElementCenter(key);
    // Sent without round trips, so a slow machine cannot turn it into a hold.
    await Promise.all([
      this.touchscreen.press(center),
      distanceY !== 0 && this.touchscreen.moveBy(0, distanceY),
      this.touchscreen.release(),
    ]);
  }
}
