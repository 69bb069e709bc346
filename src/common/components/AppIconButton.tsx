import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { IconButton, type IconButtonProps } from "react-native-paper";

import { useGuardedPress } from "@/context/DoubleTapGuard";

import { MIN_TOUCH_SIZE } from "../styles/theme";
import type { IconName } from "./AppIcon";

const styles = StyleSheet.create({
  button: {
    borderRadius: MIN_TOUCH_SIZE / 2,
    height: MIN_TOUCH_SIZE,
    margin: 0,
    width: MIN_TOUCH_SIZE,
  },
});

type AppIconButtonProps = Pick<
  IconButtonProps,
  "containerColor" | "disabled" | "iconColor" | "size" | "style"
> & {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
};

export const AppIconButton = ({
  style,
  onPress,
  ...props
}: AppIconButtonProps): ReactElement => {
  const handlePress = useGuardedPress(onPress);
  return (
    <IconButton
      style={[styles.button, style]}
      onPress={handlePress}
      {...props}
    />
  );
};
