import { type ReactElement, useMemo, useState } from "react";
import { Pressable, StyleSheet } from "react-native";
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
import { KeyboardDock } from "./KeyboardDock";
import { KeyboardToolbar, TOOLBAR_HEIGHT } from "./KeyboardToolbar";
import { PreviewText } from "./PreviewText";
import { useKeyboardHost } from "./useKeyboardHost";
import { type PreviewOptions, usePreviewSession } from "./usePreviewSession";
import { useStaticDrawing } from "./useStaticDrawing";

const MIN_SCALE = 0.3;
const TIMING = { duration: 200 };

const useStyles = createStyleHook((palette) => ({
  caption: { flex: 1 },
  keyboard: {
    bottom: 0,
    position: "absolute",
    transformOrigin: "bottom",
    width: "100%",
  },
  pressed: { backgroundColor: `${palette.primary}22` },
}));

export type KeyboardPreviewProps = PreviewOptions & {
  placeholder: string;
  /** The height available to the toolbar and the keyboard. */
  maxHeight: number;
  /** The height setting that must fit `maxHeight`. Defaults to the current one. */
  fittedHeightPct?: number;
};

/**
 * The live keyboard with the user's records. If it is too tall, it appears as
 * a scaled picture until the user asks to try it.
 */
export const KeyboardPreview = ({
  placeholder,
  maxHeight,
  fittedHeightPct,
  ...options
}: KeyboardPreviewProps): ReactElement => {
  const { overrides, languageId } = options;
  const styles = useStyles();
  const { clipboard, haptics } = useServices();
  const savedSettings = useRecord("settings").settings;
  const settings = useMemo(
    () => ({ ...savedSettings, ...overrides }),
    [overrides, savedSettings],
  );
  const host = useKeyboardHost();
  const session = usePreviewSession(options);
  const [measuredHeight, setMeasuredHeight] = useState<number | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);

  const drawing = useStaticDrawing(settings);
  const height = measuredHeight ?? drawing.height;
  const fittedSettings = useMemo(
    () => ({
      ...settings,
      heightPct: fittedHeightPct ?? settings.heightPct,
      landscapeHeightPct: fittedHeightPct ?? settings.landscapeHeightPct,
    }),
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
      <KeyboardToolbar>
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
      </KeyboardToolbar>
      <Animated.View aria-hidden={isScaled} style={frameStyle}>
        <Animated.View
          style={[styles.keyboard, keyboardStyle]}
          onLayout={({ nativeEvent: { layout } }) => {
            // A hidden screen measures 0.
            if (layout.height === 0) return;
            layoutHeight.set(layout.height);
            setMeasuredHeight(layout.height);
          }}
        >
          <KeyboardView
            // A keyboard reads its dependencies only on mount.
            key={JSON.stringify([overrides, languageId])}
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
