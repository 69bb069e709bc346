import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { memo, type ReactElement } from "react";
import {
  Platform,
  StyleSheet,
  Text,
  type TextStyle,
  View,
  type ViewStyle,
} from "react-native";

import { METRICS } from "@/keyboard/blueprint/parameters";
import type { Box, Label } from "@/keyboard/engine/drawing/types";
import { getCenter, type Point, type Rect } from "@/keyboard/engine/geometry";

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
  boxFrame: Rect;
}

const LabelView = ({ label, boxFrame }: LabelViewProps): ReactElement => {
  const { text, frame, font, size, color, align } = label;
  // The box centres the line, and the margins move it to the centre of `frame`.
  const offsetY = getCenter(frame).y - getCenter(boxFrame).y;
  const style: TextStyle = {
    left: frame.x - boxFrame.x,
    width: frame.width,
    marginTop: offsetY,
    marginBottom: -offsetY,
    color,
    fontSize: size,
    textAlign: align,
  };
  return font === "icon" ? (
    <MaterialCommunityIcons
      allowFontScaling={false}
      name={text as IconName}
      style={[styles.label, style]}
    />
  ) : (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.label, styles.text, styles[font], style]}
    >
      {text}
    </Text>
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
      <LabelView key={index} label={label} boxFrame={box.frame} />
    ))}
  </View>
);

export const BoxView = memo(UnmemoizedBoxView);

const styles = StyleSheet.create({
  box: { justifyContent: "center", pointerEvents: "none" },
  border: { borderWidth: METRICS.borderWidth },
  label: { position: "absolute" },
  text: { includeFontPadding: false },
  regular: { fontWeight: "400" },
  medium: { fontWeight: "500" },
  monospace: {
    fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }),
  },
  emoji: { fontWeight: "400" },
});
