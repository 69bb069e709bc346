import type {
  GestureResponderEvent,
  GestureResponderHandlers,
  NativeTouchEvent,
} from "react-native";

import type { Drawing, KeyDrawing } from "@/schema/drawing";
import type { Point } from "@/schema/geometry";

import type { KeyboardController } from "./keyboardController";
import type { KeyHandlers } from "./KeyView";

/** `drawing` is the keyboard as it was just before the touch. */
export type TouchDownListener = (point: Point, drawing: Drawing) => void;

/** Converts responder events to the engine's coordinates and clock. */
export class TouchTracker implements KeyHandlers {
  /** The keys that were drawn when each active pointer went down, by its id. */
  private readonly pointers = new Map<number, KeyDrawing[]>();
  /** The surface's top left corner in page coordinates. */
  private origin: Point = { x: 0, y: 0 };
  /** Added to a touch's timestamp, whose epoch depends on the platform. */
  private clockOffset = 0;
  private onTouchDown: TouchDownListener | undefined;

  constructor(private readonly controller: KeyboardController) {}

  readonly responderHandlers: GestureResponderHandlers = {
    onStartShouldSetResponder: () => true,
    // Returning true stops native ancestors from intercepting the touch.
    onResponderGrant: () => true,
    onResponderTerminationRequest: () => false,
    onResponderStart: ({ nativeEvent }) => {
      for (const touch of nativeEvent.changedTouches) this.startTouch(touch);
    },
    onResponderMove: ({ nativeEvent }) => {
      for (const touch of nativeEvent.changedTouches)
        this.updateTouch("touchMove", touch);
    },
    // A cancellation also ends its touches, just before it terminates, so the
    // last pointers are lifted only on release.
    onResponderEnd: ({ nativeEvent }) => {
      if (nativeEvent.touches.length > 0) this.endTouches(nativeEvent);
    },
    onResponderRelease: ({ nativeEvent }) => {
      this.endTouches(nativeEvent);
      this.cancelTouches();
    },
    onResponderTerminate: () => this.cancelTouches(),
  };

  setTouchDownListener(listener: TouchDownListener | undefined): void {
    this.onTouchDown = listener;
  }

  /** Returns every key whose view may be the target of an active pointer. */
  getTouchedKeys(): KeyDrawing[] {
    return [...this.pointers.values()].flat();
  }

  activateKey(keyId: string, actionIndex: number | null): void {
    this.controller.sendEvent({ type: "activateKey", keyId, actionIndex });
  }

  locateSurface(
    { nativeEvent }: GestureResponderEvent,
    viewOrigin: Point,
  ): void {
    // If two pointers land at once, the event's own location may be the other's.
    const touch =
      nativeEvent.changedTouches.find(
        ({ target }) => target === nativeEvent.target,
      ) ?? nativeEvent;
    this.origin = {
      x: touch.pageX - touch.locationX - viewOrigin.x,
      y: touch.pageY - touch.locationY - viewOrigin.y,
    };
  }

  private startTouch(touch: NativeTouchEvent): void {
    const pointerId = Number(touch.identifier);
    // iOS sends the whole `changedTouches` list once for each touched view.
    if (this.pointers.has(pointerId)) return;
    const drawing = this.controller.getDrawing();
    const point = this.getPoint(touch);
    // The responder also receives later pointers that land outside its view.
    if (drawing === null || point.y < 0 || point.y > drawing.height) return;
    if (this.pointers.size === 0) {
      this.clockOffset = performance.now() - touch.timestamp;
    }
    this.pointers.set(pointerId, drawing.keys);
    this.onTouchDown?.(point, drawing);
    this.updateTouch("touchDown", touch);
  }

  private updateTouch(
    type: "touchDown" | "touchMove" | "touchUp",
    touch: NativeTouchEvent,
  ): void {
    const pointerId = Number(touch.identifier);
    if (!this.pointers.has(pointerId)) return;
    if (type === "touchUp") this.pointers.delete(pointerId);
    this.controller.sendEvent(
      { type, pointerId, ...this.getPoint(touch) },
      Math.min(touch.timestamp + this.clockOffset, performance.now()),
    );
  }

  private endTouches({ changedTouches }: NativeTouchEvent): void {
    for (const touch of changedTouches) this.updateTouch("touchUp", touch);
  }

  private cancelTouches(): void {
    for (const pointerId of this.pointers.keys()) {
      this.pointers.delete(pointerId);
      this.controller.sendEvent({ type: "touchCancel", pointerId });
    }
  }

  private getPoint(touch: NativeTouchEvent): Point {
    return { x: touch.pageX - this.origin.x, y: touch.pageY - this.origin.y };
  }
}
