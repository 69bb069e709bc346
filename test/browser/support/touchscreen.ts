import type { CDPSession, Page } from "@playwright/test";

import type { Point } from "@/schema/geometry";

/** Sends real multi-touch input through the DevTools protocol. */
export class Touchscreen {
  private readonly pointers = new Map<number, Point>();

  private constructor(private readonly session: CDPSession) {}

  static async connect(page: Page) {
    return new Touchscreen(await page.context().newCDPSession(page));
  }

  press(point: Point, pointerId = 0) {
    this.pointers.set(pointerId, point);
    return this.dispatchEvent("touchStart", [...this.pointers.keys()]);
  }

  moveTo(point: Point, pointerId = 0) {
    this.pointers.set(pointerId, point);
    return this.dispatchEvent("touchMove", [...this.pointers.keys()]);
  }

  moveBy(dx: number, dy: number, pointerId = 0) {
    const { x, y } = this.pointers.get(pointerId)!;
    return this.moveTo({ x: x + dx, y: y + dy }, pointerId);
  }

  release(pointerId = 0) {
    const result = this.dispatchEvent("touchEnd", [pointerId]);
    this.pointers.delete(pointerId);
    return result;
  }

  cancel() {
    this.pointers.clear();
    return this.dispatchEvent("touchCancel", []);
  }

  private async dispatchEvent(
    type: "touchStart" | "touchMove" | "touchEnd" | "touchCancel",
    pointerIds: number[],
  ) {
    const touchPoints = pointerIds.map((id) => ({
      id,
      ...this.pointers.get(id)!,
    }));
    await this.session.send("Input.dispatchTouchEvent", { type, touchPoints });
  }
}
