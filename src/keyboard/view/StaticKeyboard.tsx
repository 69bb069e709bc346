import { type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import type { Drawing, KeyDrawing } from "@/schema/drawing";

import { BoxView, getFrameStyle, KEYBOARD_ORIGIN } from "./BoxView";

interface StaticKeyboardProps {
  drawing: Drawing;
  /**
   * Wraps or decorates a painted key. The result is laid out in a view that
   * covers the key's cell, and `keyElement` positions itself absolutely in it.
   */
  renderKey: (key: KeyDrawing, keyElement: ReactElement) => ReactNode;
  /** Painted over the keys, in keyboard coordinates. */
  children?: ReactNode;
}

/** A picture of the keyboard; see `createStaticDrawing`. */
export const StaticKeyboard = ({
  drawing,
  renderKey,
  children,
}: StaticKeyboardProps): ReactElement => (
  <View style={{ height: drawing.height, backgroundColor: drawing.background }}>
    {drawing.keys.map((key, index) => (
      <View key={index} style={getFrameStyle(key.cell, KEYBOARD_ORIGIN)}>
        {renderKey(key, <BoxView box={key.box} origin={key.cell} />)}
      </View>
    ))}
    {children}
  </View>
);
