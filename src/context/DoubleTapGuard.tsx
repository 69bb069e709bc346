import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useEffect,
  useRef,
  useState,
} from "react";
import {
  type GestureResponderEvent,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";

import { useRequiredContext } from "./useRequiredContext";

const DOUBLE_TAP_TIMEOUT_MS = 400;
/** How far outside the touched view a second tap can land. */
const DOUBLE_TAP_SLOP = 24;

const styles = StyleSheet.create({
  root: { flex: 1, overflow: "hidden" },
  blocker: { position: "absolute" },
});

const DoubleTapContext = createContext<(() => void) | null>(null);

/**
 * Keeps the second tap of a double tap from reaching whatever replaced the first
 * tap's target. A transparent view takes the touch, so this also protects native
 * controls such as fields and sliders.
 */
export const DoubleTapGuard = ({
  children,
}: PropsWithChildren): ReactElement => {
  const touchedFrameRef = useRef<ViewStyle | null>(null);
  const [blockedFrame, setBlockedFrame] = useState<ViewStyle | null>(null);
  const blockSecondTap = useCallback(
    () => setBlockedFrame(touchedFrameRef.current),
    [],
  );

  useEffect(() => {
    if (blockedFrame === null) return;
    const timeoutId = setTimeout(
      () => setBlockedFrame(null),
      DOUBLE_TAP_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [blockedFrame]);

  const recordTouchedFrame = (event: GestureResponderEvent): boolean => {
    const root = event.currentTarget.getBoundingClientRect();
    const target = event.target.getBoundingClientRect();
    touchedFrameRef.current = {
      left: target.left - root.left - DOUBLE_TAP_SLOP,
      top: target.top - root.top - DOUBLE_TAP_SLOP,
      width: target.width + 2 * DOUBLE_TAP_SLOP,
      height: target.height + 2 * DOUBLE_TAP_SLOP,
    };
    return false;
  };

  return (
    <View
      style={styles.root}
      onStartShouldSetResponderCapture={recordTouchedFrame}
    >
      <DoubleTapContext value={blockSecondTap}>{children}</DoubleTapContext>
      {blockedFrame !== null && (
        <View collapsable={false} style={[styles.blocker, blockedFrame]} />
      )}
    </View>
  );
};

/** Returns a function that briefly blocks touches around the latest one. */
export const useBlockSecondTap = (): (() => void) =>
  useRequiredContext(DoubleTapContext, "DoubleTapGuard");

/** Returns a press handler that treats a double tap as one press. */
export const useGuardedPress = (onPress: () => void): (() => void) => {
  const blockSecondTap = useBlockSecondTap();
  const lastPressTimeRef = useRef(-Infinity);
  return () => {
    // During a slow render, the second tap arrives before the blocker does.
    const time = performance.now();
    if (time - lastPressTimeRef.current < DOUBLE_TAP_TIMEOUT_MS) return;
    lastPressTimeRef.current = time;
    blockSecondTap();
    onPress();
  };
};
