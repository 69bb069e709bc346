import {
  type ReactElement,
  type ReactNode,
  startTransition,
  useState,
} from "react";
import { View } from "react-native";

import type { KeyDrawing } from "@/schema/drawing";
import { StaticKeyboard } from "@/keyboard/view/StaticKeyboard";
import type { KeyRemap } from "@/records/remaps";
import type { Settings } from "@/records/settings";

import { createStyleHook } from "../styles/createStyleHook";
import { useStaticDrawing } from "./useStaticDrawing";

const PADDING = 4;

const useStyles = createStyleHook((palette) => ({
  frame: {
    backgroundColor: palette.keyboard,
    borderRadius: 12,
    overflow: "hidden",
    padding: PADDING,
  },
  unmeasured: { opacity: 0 },
}));

type KeyboardDiagramProps = {
  settings: Settings;
  remaps?: KeyRemap[];
  renderKey: (key: KeyDrawing, variant: ReactElement) => ReactNode;
  /** Painted over all keys, in keyboard coordinates. */
  renderOverlay?: (keys: KeyDrawing[]) => ReactNode;
};

/** A framed picture of the keyboard, as wide as its parent. */
export const KeyboardDiagram = ({
  settings,
  remaps,
  renderKey,
  renderOverlay,
}: KeyboardDiagramProps): ReactElement => {
  const styles = useStyles();
  const [width, setWidth] = useState<number>();
  const drawing = useStaticDrawing(settings, width, remaps);
  return (
    <View
      style={[styles.frame, width === undefined && styles.unmeasured]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden screen measures 0.
        if (layout.width === 0) return;
        startTransition(() => setWidth(layout.width - 2 * PADDING));
      }}
    >
      <StaticKeyboard drawing={drawing} renderKey={renderKey}>
        {renderOverlay?.(drawing.keys)}
      </StaticKeyboard>
    </View>
  );
};
