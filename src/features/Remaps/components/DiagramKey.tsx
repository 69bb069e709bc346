import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { getCharacterName } from "@/keyboard/engine/layout/variants";

import { useRemapStyles } from "../styles/useRemapStyles";

/** Holding a key opens the editor too, and dragging scrolls the screen. */
const MAX_TAP_DURATION_MS = 10_000;
const MAX_TAP_DISTANCE = 12;

type DiagramKeyProps = {
  keyId: string;
  isRemapped: boolean;
  children: ReactNode;
  onPress: () => void;
};

export const DiagramKey = ({
  keyId,
  isRemapped,
  children,
  onPress,
}: DiagramKeyProps): ReactElement => {
  const styles = useRemapStyles();
  const [isPressed, setIsPressed] = useState(false);
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDuration(MAX_TAP_DURATION_MS)
    .maxDistance(MAX_TAP_DISTANCE)
    .onBegin(() => setIsPressed(true))
    .onStart(() => onPress())
    .onFinalize(() => setIsPressed(false));

  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        role="button"
        aria-label={`Remap ${getCharacterName(keyId)}`}
        accessibilityHint={isRemapped ? "Already remapped" : undefined}
        accessibilityActions={[{ name: "activate" }]}
        style={styles.key}
        onAccessibilityAction={onPress}
      >
        {children}
        {(isRemapped || isPressed) && (
          <View style={[styles.keyHighlight, isPressed && styles.pressedKey]} />
        )}
      </View>
    </GestureDetector>
  );
};
