import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { View } from "react-native";

import { StaticKeyboard } from "@/keyboard/view/StaticKeyboard";
import type { KeyDrawing } from "@/schema/drawing";
import type { KeyRemap } from "@/schema/records";
import type { Settings } from "@/schema/settings";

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
}));

type KeyboardDiagramProps = {
  settings: Settings;
  remaps?: KeyRemap[];
  renderKey: (key: KeyDrawing, keyElement: ReactElement) => ReactNode;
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
  const fullWidthSettings = useMemo(
    (): Settings => ({ ...settings, position: "full" }),
    [settings],
  );
  const drawing = useStaticDrawing(fullWidthSettings, width, remaps);
  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden screen measures 0.
        if (layout.width === 0) return;
        setWidth(layout.width - 2 * PADDING);
      }}
    >
      <StaticKeyboard drawing={drawing} renderKey={renderKey}>
        {renderOverlay?.(drawing.keys)}
      </StaticKeyboard>
    </View>
  );
};
