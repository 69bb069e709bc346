import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { useGuardedPress } from "@/context/DoubleTapGuard";
import { usePalette } from "@/context/ThemeContext";

import { SPACING } from "../styles/theme";
import { AppIcon, type IconName } from "./AppIcon";
import { AppText } from "./AppText";

const styles = StyleSheet.create({
  row: {
    alignItems: "center",
    flexDirection: "row",
    gap: 14,
    paddingHorizontal: SPACING + 2,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 1 },
});

type NavigationRowProps = {
  icon: IconName;
  title: string;
  summary: string;
  isDone?: boolean;
  onPress: () => void;
};

/** A row that opens a screen. Render it in `<Card hasPadding={false}>`. */
export const NavigationRow = ({
  icon,
  title,
  summary,
  isDone = false,
  onPress,
}: NavigationRowProps): ReactElement => {
  const palette = usePalette();
  const handlePress = useGuardedPress(onPress);
  return (
    <TouchableRipple
      role="button"
      aria-label={`${title}, ${summary}${isDone ? ", done" : ""}`}
      onPress={handlePress}
    >
      <View style={styles.row}>
        <AppIcon name={icon} />
        <View style={styles.text}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="secondary">{summary}</AppText>
        </View>
        <AppIcon
          name={isDone ? "check-circle" : "chevron-right"}
          color={isDone ? palette.successText : palette.secondaryText}
        />
      </View>
    </TouchableRipple>
  );
};
