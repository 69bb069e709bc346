import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { usePalette } from "@/context/ThemeContext";

import { AppIconButton } from "./AppIconButton";

const styles = StyleSheet.create({ button: { marginHorizontal: 8 } });

type HeaderAddButtonProps = { accessibilityLabel: string; onPress: () => void };

/** The "+" in the header of a screen with a list. */
export const HeaderAddButton = (props: HeaderAddButtonProps): ReactElement => {
  const palette = usePalette();
  return (
    <AppIconButton
      icon="plus"
      containerColor={palette.primary}
      iconColor={palette.onPrimary}
      style={styles.button}
      {...props}
    />
  );
};
