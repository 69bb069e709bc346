import { setTimeout } from "node:timers/promises";

import type { Locator } from "@playwright/test";

import type { Point } from "@/schema/geometry";

import { getElementCenter, getKey } from "./keyboard";
import { Touchscreen } from "./touchscreen";

const SWIPE_DISTANCE = 24;

const WHITESPACE_KEY_IDS: Record<string, string> = {
  " ": "space",
  "\n": "return",
  "\t": "tab",
};

export interface KeyTouch {
  center: Point;
  distanceY: number;
}

const locateTouch = async (
  key: Locator,
  distanceY: number,
): Promise<KeyTouch> => ({
  center: await getElementCenter(key),
  distanceY,
});

/** Types with one finger, by touch events at the centres of the drawn keys. */
export class BrowserTouchDriver {
  private constructor(
    private readonly keyboard: Locator,
    private readonly touchscreen: Touchscreen,
    private readonly phaseMs: number,
  ) {}

  /** `phaseMs` is the duration of each press, and of the pause after it. */
  static async connect(keyboard: Locator, phaseMs = 0) {
    return new BrowserTouchDriver(
      keyboard,
      await Touchscreen.connect(keyboard.page()),
      phaseMs,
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

  async typeText(text: string) {
    for (const character of text) {
      await this.sendTouches(await this.locateText(character));
    }
  }

  /**
   * Returns the touches that type `text` on the current panel: a capital follows
   * a tap on shift, and a symbol without a key is a swipe down on the key that
   * shows it as its hint.
   */
  async locateText(text: string) {
    const touches: KeyTouch[] = [];
    for (const character of text) {
      const lowercase = character.toLowerCase();
      const key = this.getKeyById(WHITESPACE_KEY_IDS[character] ?? lowercase);
      if (character !== lowercase) {
        touches.push(await locateTouch(this.getKeyById("shift"), 0));
      }
      touches.push(
        (await key.isVisible())
          ? await locateTouch(key, 0)
          : await locateTouch(this.getKeyByHint(character), SWIPE_DISTANCE),
      );
    }
    return touches;
  }

  /** Sends input only, and runs no script in the page. */
  async sendTouches(touches: KeyTouch[]) {
    for (const { center, distanceY } of touches) {
      // Sent without round trips, so a slow machine cannot turn it into a hold.
      await Promise.all([
        this.touchscreen.press(center),
        distanceY !== 0 && this.touchscreen.moveBy(0, distanceY),
        setTimeout(this.phaseMs).then(() => this.touchscreen.release()),
      ]);
      await setTimeout(this.phaseMs);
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
    await this.sendTouches([await locateTouch(key, distanceY)]);
  }
}
