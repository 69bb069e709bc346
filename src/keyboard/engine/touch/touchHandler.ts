import { GESTURES } from "@/keyboard/config/parameters/gestures";
import type { Point } from "@/schema/geometry";

import { containsPoint, insetRect } from "../geometry";
import type { Keyboard } from "../keyboard";
import { createBackgroundKey } from "../layout/grid";
import type { Key } from "../layout/types";
import type { TapResolver } from "../tap/tapResolver";
import { type DisplacingTap, isSecondTap } from "./doubleTaps";
import { activateKey, commitTouch, moveTouch, startTouch } from "./gestures";
import { advanceHold } from "./holds";
import { advanceSlide } from "./slides";
import { isSwipeInProgress } from "./swipes";
import type { PointerEvent, Touch } from "./types";

/** The events of other pointers, which wait for a swipe to finish. */
interface Backlog {
  events: PointerEvent[];
  deadline: number;
}

/** Turns the events of all pointers into one key gesture at a time, in order. */
export class TouchHandler {
  /** The newest pointer on a key other than a modifier. */
  touch: Touch | null = null;
  private backlog: Backlog | null = null;
  private displacingTap: DisplacingTap | null = null;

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
    const { backlog, keyboard, touch } = this;
    if (touch === null || time < (this.getWakeTime() ?? Infinity)) return;
    if (backlog !== null) return this.finishTouch(time);
    advanceSlide(keyboard, touch, time);
    advanceHold(keyboard, touch, time);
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
    this.keyboard.modifiers.cancelHolds();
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
    if (
      key === null ||
      isSecondTap(this.displacingTap, key, this.getScreenPoint(point), time)
    )
      return;
    this.displacingTap = null;
    this.touch = startTouch(keyboard, key, pointerId, point, time);
  }

  private getScreenPoint({ x, y }: Point): Point {
    return { x, y: y - this.keyboard.panels.getLayout().height };
  }

  /** Returns null if a touch-down at `point` presses nothing. */
  private findKey(point: Point, time: number): Key | null {
    const { panels, modifiers } = this.keyboard;
    const layout = panels.getLayout();
    const inactiveArea = layout.inactiveAreas.find((area) =>
      containsPoint(area, point),
    );
    if (
      inactiveArea !== undefined &&
      !layout.cells.some((cell) =>
        containsPoint(insetRect(cell, -GESTURES.touchSlop, 0), point),
      )
    ) {
      const { grid } = panels.getConfig();
      return grid === null ? null : createBackgroundKey(grid, inactiveArea);
    }
    return this.tapResolver.resolveTap(layout, {
      point,
      time,
      textBeforeCursor: panels.getInputTarget().getTextBeforeCursor(),
      isChord: modifiers.isActive("ctrl") || modifiers.isActive("alt"),
    });
  }

  /** Ends the current touch as a release would, then handles the backlog. */
  private finishTouch(time: number): void {
    const { touch, backlog, keyboard } = this;
    if (touch === null) return;
    this.touch = null;
    this.backlog = null;
    const point = this.getScreenPoint(touch.start);
    const panel = keyboard.panels.getConfig().name;
    const { position } = keyboard.environment.settings;
    commitTouch(keyboard, touch, time);
    const hasMovedKeys =
      keyboard.panels.getConfig().name !== panel ||
      keyboard.environment.settings.position !== position;
    if (hasMovedKeys && touch.mode.type === "tap")
      this.displacingTap = { key: touch.key, point, time };
    for (const event of backlog?.events ?? []) this.handlePointer(event);
  }
}
