import { loadEmojiCategory } from "@/keyboard/config/emoji";
import { EMOJI_GRID } from "@/keyboard/config/grids";
import type { Point } from "@/schema/geometry";
import { getCenter } from "@/keyboard/engine/geometry";
import { clamp } from "@/records/numbers";

import type { SimulatedPhone } from "./simulatedPhone";

export type Offset = [number, number];

const TAP_MS = 40;
const STEP_DELAY_MS = 60;
const MOVE_INTERVAL_MS = 10;
/** Whole gestures use their own pointer, so they can overlap any held finger. */
const GESTURE_POINTER_ID = 1_000;

const WHITESPACE_KEYS = new Map([
  [" ", "space"],
  ["\n", "return"],
  ["\t", "tab"],
]);

/** Returns the index of the category key that leads to `emoji`, or 0. */
const findEmojiCategory = (emoji: string) => {
  for (let index = 1; index < EMOJI_GRID.categories.length; index += 1) {
    if (loadEmojiCategory(index - 1).some(([base]) => base === emoji))
      return index;
  }
  return 0;
};

/** Turns key ids and text into touches at real coordinates. */
export class TouchDriver {
  private readonly pointers = new Map<
    number,
    { start: Point; position: Point }
  >();

  constructor(private readonly phone: SimulatedPhone) {}

  /** `offset` is from the key's centre, in its cell's widths and heights. */
  pressKey(keyId: string, offset: Offset = [0, 0], pointerId = 1, lateMs = 0) {
    const { cell } = this.revealKey(keyId);
    const center = getCenter(cell);
    const start = {
      x: clamp(center.x + offset[0] * cell.width, 0, this.phone.host.width),
      y: clamp(
        center.y + offset[1] * cell.height,
        0,
        this.phone.drawing.height,
      ),
    };
    this.pointers.set(pointerId, { start, position: start });
    this.phone.sendEvent({ type: "touchDown", pointerId, ...start }, lateMs);
  }

  /** `offset` is in pt from where the pointer went down. */
  movePointer([dx, dy]: Offset, pointerId = 1, lateMs = 0) {
    const pointer = this.getPointer(pointerId);
    pointer.position = { x: pointer.start.x + dx, y: pointer.start.y + dy };
    this.phone.sendEvent(
      { type: "touchMove", pointerId, ...pointer.position },
      lateMs,
    );
  }

  choosePopupCell(character: string, pointerId = 1) {
    // The pressed key can show the same character, and is painted first.
    const cell = this.phone.drawing.overlays.findLast(
      (box) => box.labels[0]?.text === character,
    );
    if (cell === undefined) throw new Error(`No open popup has "${character}"`);
    const { start } = this.getPointer(pointerId);
    const center = getCenter(cell.frame);
    this.movePointer([center.x - start.x, center.y - start.y], pointerId);
  }

  releasePointer(pointerId = 1, lateMs = 0) {
    const { position } = this.getPointer(pointerId);
    this.phone.sendEvent({ type: "touchUp", pointerId, ...position }, lateMs);
  }

  cancelPointer(pointerId = 1) {
    this.phone.sendEvent({ type: "touchCancel", pointerId });
  }

  holdKey(keyId: string, durationMs: number, offset?: Offset) {
    this.pressKey(keyId, offset, GESTURE_POINTER_ID);
    this.phone.advanceTime(durationMs);
    this.finishGesture();
  }

  tapKey(keyId: string, offset?: Offset) {
    this.holdKey(keyId, TAP_MS, offset);
  }

  swipeKey(
    keyId: string,
    [dx, dy]: Offset = [0, 24],
    durationMs = 120,
    offset?: Offset,
  ) {
    this.pressKey(keyId, offset, GESTURE_POINTER_ID);
    let elapsedMs = 0;
    do {
      const stepMs = Math.min(MOVE_INTERVAL_MS, durationMs - elapsedMs);
      elapsedMs += stepMs;
      this.phone.advanceTime(stepMs);
      const progress = elapsedMs === durationMs ? 1 : elapsedMs / durationMs;
      this.movePointer([dx * progress, dy * progress], GESTURE_POINTER_ID);
    } while (elapsedMs < durationMs);
    this.finishGesture();
  }

  /** Goes by the default layout, ignoring remaps and the state of shift. */
  typeText(text: string) {
    for (const character of text) {
      const keyId = WHITESPACE_KEYS.get(character) ?? character;
      if (this.findKey(keyId) !== undefined) {
        this.tapKey(keyId);
        continue;
      }
      const swipeKeyId = this.findSwipeKeyId(character);
      const sideKey = this.phone.drawing.keys.find(({ sideOutputs }) =>
        sideOutputs.includes(character),
      );
      if (swipeKeyId !== undefined) {
        this.swipeKey(swipeKeyId);
      } else if (sideKey !== undefined) {
        const isRightward = sideKey.sideOutputs[0] === character;
        this.swipeKey(sideKey.id, [isRightward ? 24 : -24, 0]);
      } else if (this.findKey(character.toLowerCase()) !== undefined) {
        this.tapKey("shift");
        this.tapKey(character.toLowerCase());
      } else {
        throw new Error(
          `No key on the ${this.phone.drawing.panel} panel types "${character}"`,
        );
      }
    }
  }

  findKey(keyId: string) {
    return this.phone.drawing.keys.find((key) => key.id === keyId);
  }

  private findSwipeKeyId(character: string) {
    return this.phone.drawing.keys.find(
      ({ outputs }) => outputs[1] === character,
    )?.id;
  }

  /** Turns the pages of the emoji or clips panel until `keyId` is visible. */
  private revealKey(keyId: string) {
    const { panel } = this.phone.drawing;
    const category =
      panel === "emoji" && !this.findKey(keyId) ? findEmojiCategory(keyId) : 0;
    if (category > 0) this.tapKey(`category:${category}`);
    const isPaged =
      category > 0 || (panel === "clips" && keyId.startsWith("clip:"));
    for (;;) {
      const key = this.findKey(keyId);
      if (key !== undefined) return key;
      const { keysRevision } = this.phone.drawing;
      if (isPaged) this.tapKey("nextPage");
      if (this.phone.drawing.keysRevision === keysRevision) {
        throw new Error(`The ${panel} panel has no key "${keyId}"`);
      }
    }
  }

  private finishGesture() {
    this.releasePointer(GESTURE_POINTER_ID);
    this.phone.advanceTime(STEP_DELAY_MS);
  }

  private getPointer(pointerId: number) {
    const pointer = this.pointers.get(pointerId);
    if (pointer === undefined)
      throw new Error(`Finger ${pointerId} has not been put down`);
    return pointer;
  }
}
