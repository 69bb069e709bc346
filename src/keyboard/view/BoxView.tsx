import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { memo, type ReactElement } from "react";
import { Platform, StyleSheet, Text, View, type ViewStyle } from "react-native";

import { METRICS } from "@/keyboard/config/parameters/metrics";
import type { Box, Label } from "@/schema/drawing";
import type { Point, Rect } from "@/schema/geometry";

type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const KEYBOARD_ORIGIN: Point = { x: 0, y: 0 };

/** Positions `frame` in a parent view whose top left corner is at `origin`. */
export const getFrameStyle = (frame: Rect, origin: Point): ViewStyle => ({
  position: "absolute",
  left: frame.x - origin.x,
  top: frame.y - origin.y,
  width: frame.width,
  height: frame.height,
});

interface LabelViewProps {
  label: Label;
  origin: Point;
}

const LabelView = ({ label, origin }: LabelViewProps): ReactElement => {
  const { text, frame, font, size, color, align } = label;
  const style = { color, fontSize: size, textAlign: align };
  return (
    <View style={[styles.label, getFrameStyle(frame, origin)]}>
      {font === "icon" ? (
        <MaterialCommunityIcons
          allowFontScaling={false}
          name={text as IconName}
          style={style}
        />
      ) : (
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.text, styles[font], style]}
        >
          {text}
        </Text>
      )}
    </View>
  );
};

interface BoxViewProps {
  box: Box;
  /** The parent view's top left corner in keyboard coordinates. */
  origin: Point;
}

const UnmemoizedBoxView = ({ box, origin }: BoxViewProps): ReactElement => (
  <View
    aria-hidden
    style={[
      styles.box,
      getFrameStyle(box.frame, origin),
      { borderRadius: box.radius },
      box.fill !== null && { backgroundColor: box.fill },
      box.shadow !== null && {
        boxShadow: `0 ${METRICS.shadowOffset}px 0 ${box.shadow}`,
      },
    ]}
  >
    {box.border !== null && (
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.border,
          { borderColor: box.border, borderRadius: box.radius },
        ]}
      />
    )}
    {box.labels.map((label, index) => (
      <LabelView key={index} label={label} origin={box.frame} />
    ))}
  </View>
);

export const BoxView = memo(UnmemoizedBoxView);

const styles = StyleSheet.create({
  box: { pointerEvents: "none" },
  border: { borderWidth: METRICS.borderWidth },
  label: { justifyContent: "center" },
  text: { includeFontPadding: false },
  regular: { fontWeight: "400" },
  medium: { fontWeight: "500" },
  monospace: {
    fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }),
  },
  emoji: { fontWeight: "400" },
});
