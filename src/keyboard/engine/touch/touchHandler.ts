import { GESTURES } from "@/keyboard/config/parameters/gestures";
import type { Point } from "@/schema/geometry";

import { containsPoint, getAxisDistance } from "../geometry";
import type { Keyboard } from "../keyCommands";
import { createBackgroundKey } from "../layout/grid";
import type { Key } from "../layout/types";
import type { TapResolver } from "../tap/tapResolver";
import { activateKey, commitTouch, moveTouch, startTouch } from "./gestures";
import { advanceHold } from "./holds";
import { isSwipeInProgress } from "./swipes";
import type { PointerEvent, Touch } from "./types";

/** The events of other pointers, which wait for a swipe to finish. */
interface Backlog {
  events: PointerEvent[];
  deadline: number;
}

/** A tap that closed its panel, so that another key is now under the finger. */
interface ClosingTap {
  point: Point;
  time: number;
}

/** Turns the events of all pointers into one key gesture at a time, in order. */
export class TouchHandler {
  /** The newest pointer on a key other than Shift. */
  touch: Touch | null = null;
  private backlog: Backlog | null = null;
  private closingTap: ClosingTap | null = null;

  constructor(
    private readonly keyboard: Keyboard,
    public tapResolver: TapResolver,
  ) {}

  handlePointer(event: PointerEvent): void {
    const { touch, backlog, keyboard } = this;
    const isCurrent = touch?.pointerId === event.pointerId;
    if (backlog !== null && (!isCurrent || event.phase === "down")) {
      backlog.events.push(event);
      // A reused id means that the platform lost the end of the earlier touch.
      if (isCurrent) this.finishTouch(event.time);
    } else if (event.phase === "down") {
      this.handleDown(event, event.point);
    } else if (event.phase === "cancel") {
      keyboard.modifiers.cancelPointer(event.pointerId);
      if (!isCurrent) return;
      touch.mode = { type: "cancelled" };
      this.finishTouch(event.time);
    } else if (isCurrent) {
      moveTouch(keyboard, touch, event.point, event.time);
      const isDecided =
        backlog !== null && !isSwipeInProgress(touch, event.time);
      if (event.phase === "up" || isDecided) this.finishTouch(event.time);
    } else if (event.phase === "up") {
      keyboard.modifiers.releasePointer(event.pointerId);
    }
  }

  handleWake(time: number): void {
    if (this.backlog !== null) {
      if (time >= this.backlog.deadline) this.finishTouch(time);
    } else if (this.touch !== null) {
      advanceHold(this.keyboard, this.touch, time);
    }
  }

  getWakeTime(): number | null {
    return this.backlog?.deadline ?? this.touch?.holdTime ?? null;
  }

  /** Presses a key for a screen reader, bypassing tap resolution and gestures. */
  activateKey(keyId: string, actionIndex: number | null, time: number): void {
    while (this.touch !== null) this.finishTouch(time);
    const key = this.keyboard.panels
      .getLayout()
      .keys.find(({ id }) => id === keyId);
    if (key !== undefined) activateKey(this.keyboard, key, actionIndex, time);
  }

  cancelTouches(): void {
    this.keyboard.modifiers.cancelHold();
    this.touch = null;
    this.backlog = null;
  }

  private handleDown(event: PointerEvent, point: Point): void {
    const { touch, keyboard } = this;
    const { pointerId, time } = event;
    if (touch !== null) {
      moveTouch(keyboard, touch, touch.position, time);
      if (time - touch.restTime >= GESTURES.restTimeoutMs) {
        touch.mode = { type: "cancelled" };
      } else if (
        touch.pointerId !== pointerId &&
        isSwipeInProgress(touch, time)
      ) {
        this.backlog = {
          events: [event],
          deadline: time + GESTURES.swipeTimeoutMs,
        };
        return;
      }
      this.finishTouch(time);
    }
    keyboard.modifiers.releasePointer(pointerId);
    const key = this.findKey(point, time);
    this.closingTap = key === null ? this.closingTap : null;
    this.touch =
      key === null ? null : startTouch(keyboard, key, pointerId, point, time);
  }

  /** Returns null if a touch-down at `point` presses nothing. */
  private findKey(point: Point, time: number): Key | null {
    const { closingTap } = this;
    const isSecondTap =
      closingTap !== null &&
      time - closingTap.time < GESTURES.doubleTapMs &&
      getAxisDistance(closingTap.point, point) < GESTURES.doubleTapDistance;
    if (isSecondTap) return null;

    const { panels, modifiers, inputTarget } = this.keyboard;
    const layout = panels.getLayout();
    const inactiveArea = layout.inactiveAreas.find((area) =>
      containsPoint(area, point),
    );
    if (inactiveArea !== undefined) {
      const { grid } = panels.getConfig();
      return grid === null ? null : createBackgroundKey(grid, inactiveArea);
    }
    return this.tapResolver.resolveTap(layout, {
      point,
      time,
      textBeforeCursor: inputTarget.getTextBeforeCursor(),
      isChord: modifiers.ctrl || modifiers.alt,
    });
  }

  /** Ends the current touch as a release would, then handles the backlog. */
  private finishTouch(time: number): void {
    const { touch, backlog, keyboard } = this;
    if (touch === null) return;
    this.touch = null;
    this.backlog = null;
    commitTouch(keyboard, touch, time);
    if (
      touch.key.definition.behavior === "grid" &&
      keyboard.panels.getConfig().isBase
    ) {
      this.closingTap = { point: touch.start, time };
    }
    for (const event of backlog?.events ?? []) this.handlePointer(event);
  }
}
