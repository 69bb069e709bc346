import { type ReactElement, useMemo, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { useRecord } from "@/context/RecordsContext";
import { useServices } from "@/context/ServicesContext";
import { KeyboardView } from "@/keyboard/view/KeyboardView";

import { AppButton } from "../components/AppButton";
import { AppText } from "../components/AppText";
import { createStyleHook } from "../styles/createStyleHook";
import { MIN_TOUCH_SIZE, SPACING } from "../styles/theme";
import { KeyboardDock } from "./KeyboardDock";
import { PreviewText } from "./PreviewText";
import { useKeyboardHost } from "./useKeyboardHost";
import { usePreviewSession } from "./usePreviewSession";
import { useStaticDrawing } from "./useStaticDrawing";

const TOOLBAR_HEIGHT = MIN_TOUCH_SIZE;
const MIN_SCALE = 0.3;
const TIMING = { duration: 200 };

const useStyles = createStyleHook((palette) => ({
  toolbar: {
    alignItems: "center",
    borderBottomColor: palette.functionKey,
    borderBottomWidth: 1,
    flexDirection: "row",
    minHeight: TOOLBAR_HEIGHT,
    paddingLeft: SPACING,
  },
  caption: { flex: 1 },
  keyboard: {
    bottom: 0,
    position: "absolute",
    transformOrigin: "bottom",
    width: "100%",
  },
  pressed: { backgroundColor: `${palette.primary}22` },
}));

type KeyboardPreviewProps = {
  placeholder: string;
  /** The height available to the toolbar and the keyboard. */
  maxHeight: number;
  /** The height setting at which the keyboard must still fit `maxHeight`. */
  fittedHeightPct: number;
};

/**
 * The live keyboard with the user's records. If it is too tall, it appears as
 * a scaled picture until the user asks to try it.
 */
export const KeyboardPreview = ({
  placeholder,
  maxHeight,
  fittedHeightPct,
}: KeyboardPreviewProps): ReactElement => {
  const styles = useStyles();
  const { clipboard, haptics } = useServices();
  const { settings } = useRecord("settings");
  const host = useKeyboardHost();
  const session = usePreviewSession();
  const [isExpanded, setIsExpanded] = useState(false);

  const { height } = useStaticDrawing(settings);
  const fittedSettings = useMemo(
    () => ({ ...settings, heightPct: fittedHeightPct }),
    [fittedHeightPct, settings],
  );
  const fitted = useStaticDrawing(fittedSettings);
  const fittingScale = (maxHeight - TOOLBAR_HEIGHT) / fitted.height;
  const isTooTall = fittingScale < 1;
  const isScaled = isTooTall && !isExpanded;
  const scale = isScaled ? Math.max(fittingScale, MIN_SCALE) : 1;

  const animatedScale = useDerivedValue(() => withTiming(scale, TIMING));
  const animatedHeight = useDerivedValue(() =>
    withTiming(height * scale, TIMING),
  );
  // The keys are laid out at the new height, and a transform animates to it.
  const layoutHeight = useSharedValue(height);
  const frameStyle = useAnimatedStyle(() => ({ height: animatedHeight.get() }));
  const keyboardStyle = useAnimatedStyle(() => ({
    transform: [
      { scaleX: animatedScale.get() },
      { scaleY: animatedHeight.get() / layoutHeight.get() },
    ],
  }));

  return (
    <KeyboardDock>
      <View style={styles.toolbar}>
        {isScaled ? (
          <AppText variant="secondary" numberOfLines={1} style={styles.caption}>
            Preview, scaled to fit
          </AppText>
        ) : (
          <PreviewText target={session.target} placeholder={placeholder} />
        )}
        {isTooTall && (
          <AppButton
            mode="text"
            label={isExpanded ? "Done" : "Try it"}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
      <Animated.View aria-hidden={isScaled} style={frameStyle}>
        <Animated.View
          style={[styles.keyboard, keyboardStyle]}
          onLayout={({ nativeEvent: { layout } }) => {
            // A hidden screen measures 0.
            if (layout.height > 0) layoutHeight.set(layout.height);
          }}
        >
          <KeyboardView
            {...session}
            host={host}
            clipboard={clipboard}
            haptics={haptics}
            testID="preview-keyboard"
            onDismiss={() => setIsExpanded(false)}
          />
        </Animated.View>
        {isScaled && (
          <Pressable
            tabIndex={-1}
            style={({ pressed }) => [
              StyleSheet.absoluteFill,
              pressed && styles.pressed,
            ]}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Animated.View>
    </KeyboardDock>
  );
};
