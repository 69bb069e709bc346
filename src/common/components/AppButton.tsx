import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button, type ButtonProps } from "react-native-paper";

import { useGuardedPress } from "@/context/DoubleTapGuard";
import { usePalette } from "@/context/ThemeContext";

import { MIN_TOUCH_SIZE } from "../styles/theme";

const styles = StyleSheet.create({
  button: { borderRadius: MIN_TOUCH_SIZE / 2 },
  content: { minHeight: MIN_TOUCH_SIZE },
  label: { fontSize: 15, fontWeight: "600" },
});

export type AppButtonProps = Pick<
  ButtonProps,
  "accessibilityLabel" | "disabled" | "icon" | "loading" | "style"
> & {
  label: string;
  mode?: "contained" | "outlined" | "text";
  /** Applies to the outlined and text modes. */
  isDestructive?: boolean;
  onPress: () => void;
};

export const AppButton = ({
  label,
  mode = "contained",
  isDestructive = false,
  style,
  onPress,
  ...props
}: AppButtonProps): ReactElement => {
  const palette = usePalette();
  const textColor = isDestructive ? palette.errorText : palette.primaryText;
  const handlePress = useGuardedPress(onPress);
  return (
    <Button
      mode={mode}
      accessibilityLabel={label}
      textColor={mode === "contained" ? palette.onPrimary : textColor}
      theme={{ colors: { outline: textColor } }}
      // Paper truncates a label to one line.
      maxFontSizeMultiplier={1.6}
      style={[styles.button, style]}
      contentStyle={styles.content}
      labelStyle={styles.label}
      onPress={handlePress}
      {...props}
    >
      {label}
    </Button>
  );
};
