import { memo, type ReactElement } from "react";
import {
  type AccessibilityProps,
  type GestureResponderEvent,
  type PointerEvent,
  StyleSheet,
  View,
} from "react-native";

import type { KeyDrawing } from "@/schema/drawing";
import type { Point } from "@/schema/geometry";

import { BoxView, getFrameStyle, KEYBOARD_ORIGIN } from "./BoxView";

export interface KeyHandlers {
  /** A screen reader activates the key, or its action at `actionIndex`. */
  activateKey(keyId: string, actionIndex: number | null): void;
  /** A first pointer lands on the view whose top left corner is `viewOrigin`. */
  locateSurface(event: GestureResponderEvent, viewOrigin: Point): void;
}

interface KeyAccessibilityProps extends AccessibilityProps {
  onClick: (event: PointerEvent) => void;
}

const createAccessibilityProps = (
  key: KeyDrawing,
  handlers: KeyHandlers,
): KeyAccessibilityProps => ({
  accessible: true,
  role: "button",
  "aria-label": key.spokenName,
  "aria-disabled": !key.isEnabled,
  "aria-selected": key.isSelected,
  accessibilityActions: [
    { name: "activate" },
    ...key.actions.map((label) => ({ name: label, label })),
  ],
  onAccessibilityAction: ({ nativeEvent }) => {
    const index = key.actions.indexOf(nativeEvent.actionName);
    handlers.activateKey(key.id, index < 0 ? null : index);
  },
  onAccessibilityTap: () => handlers.activateKey(key.id, null),
  onClick: ({ nativeEvent }) => {
    // The touch surface has already handled a click that comes from a pointer.
    if (nativeEvent.pointerType || nativeEvent.detail) return;
    handlers.activateKey(key.id, null);
  },
});

interface KeyViewProps {
  drawing: KeyDrawing;
  handlers: KeyHandlers;
  /** False for a key that has left the drawing while a pointer is on it. */
  isVisible: boolean;
}

const UnmemoizedKeyView = ({
  drawing,
  handlers,
  isVisible,
}: KeyViewProps): ReactElement =>
  isVisible ? (
    <View
      {...createAccessibilityProps(drawing, handlers)}
      onStartShouldSetResponderCapture={(event) => {
        handlers.locateSurface(event, drawing.cell);
        return false;
      }}
      style={[
        getFrameStyle(drawing.cell, KEYBOARD_ORIGIN),
        !drawing.isEnabled && styles.disabled,
      ]}
      testID={`key-${drawing.id}`}
    >
      <BoxView box={drawing.box} origin={drawing.cell} />
    </View>
  ) : (
    // The same role keeps the same host view, which is the touch's target.
    <View collapsable={false} role="button" aria-hidden />
  );

/** Compared by value: the engine describes every key anew when one changes. */
export const KeyView = memo(
  UnmemoizedKeyView,
  (previous, next) =>
    previous.handlers === next.handlers &&
    previous.isVisible === next.isVisible &&
    (previous.drawing === next.drawing ||
      JSON.stringify(previous.drawing) === JSON.stringify(next.drawing)),
);

const styles = StyleSheet.create({
  // The touch reaches the backdrop, so the engine can say why the key is off.
  disabled: { pointerEvents: "none" },
});
