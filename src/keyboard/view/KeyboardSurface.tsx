import { type ReactElement, useEffect } from "react";
import {
  AccessibilityInfo,
  Platform,
  StyleSheet,
  Text,
  View,
} from "react-native";

import type { Drawing, KeyDrawing } from "@/schema/drawing";

import { BoxView, KEYBOARD_ORIGIN } from "./BoxView";
import { KeyView } from "./KeyView";
import type { TouchTracker } from "./touchTracker";

/** Indexes `keys` by a React key: the id, plus the index if the id repeats. */
const indexKeys = (keys: KeyDrawing[]): Map<string, KeyDrawing> => {
  const indexed = new Map<string, KeyDrawing>();
  keys.forEach((key, index) => {
    indexed.set(indexed.has(key.id) ? `${key.id}:${index}` : key.id, key);
  });
  return indexed;
};

/**
 * A touch stops delivering events when its target unmounts, so the keys of a
 * replaced panel stay mounted, invisibly, until their pointers lift.
 */
const renderKeys = (
  keys: KeyDrawing[],
  tracker: TouchTracker,
): ReactElement[] => {
  const visibleKeys = indexKeys(keys);
  const mountedKeys = new Map(visibleKeys);
  for (const key of tracker.getTouchedKeys()) {
    if (!mountedKeys.has(key.id)) mountedKeys.set(key.id, key);
  }
  return Array.from(mountedKeys, ([reactKey, key]) => (
    <KeyView
      key={reactKey}
      drawing={key}
      handlers={tracker}
      isVisible={visibleKeys.has(reactKey)}
    />
  ));
};

interface NoticeRegionProps {
  notice: string | null;
}

const NoticeRegion = ({ notice }: NoticeRegionProps): ReactElement => {
  useEffect(() => {
    // iOS has no live regions.
    if (notice !== null && Platform.OS === "ios") {
      AccessibilityInfo.announceForAccessibility(notice);
    }
  }, [notice]);
  return (
    <Text aria-live="polite" style={styles.notice} testID="keyboard-notice">
      {notice}
    </Text>
  );
};

interface KeyboardSurfaceProps {
  drawing: Drawing;
  tracker: TouchTracker;
}

/** Paints `drawing` on the one view that responds to all its touches. */
export const KeyboardSurface = ({
  drawing,
  tracker,
}: KeyboardSurfaceProps): ReactElement => (
  <View
    {...tracker.responderHandlers}
    style={StyleSheet.absoluteFill}
    testID="keyboard-surface"
  >
    <View
      collapsable={false}
      onStartShouldSetResponderCapture={(event) => {
        tracker.locateSurface(event, KEYBOARD_ORIGIN);
        return false;
      }}
      style={StyleSheet.absoluteFill}
    />
    {renderKeys(drawing.keys, tracker)}
    <View style={styles.overlays} testID="keyboard-overlays">
      {drawing.overlays.map((box, index) => (
        <BoxView key={index} box={box} origin={KEYBOARD_ORIGIN} />
      ))}
    </View>
    <NoticeRegion notice={drawing.notice} />
  </View>
);

const styles = StyleSheet.create({
  overlays: { flex: 1, pointerEvents: "none" },
  // An overlay shows the notice; this copy is for screen readers.
  notice: {
    position: "absolute",
    width: 1,
    height: 1,
    overflow: "hidden",
    color: "transparent",
    pointerEvents: "none",
  },
});
