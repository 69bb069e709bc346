import type { ReactElement } from "react";
import { View } from "react-native";

import { usePalette } from "@/context/ThemeContext";

import { createStyleHook } from "../styles/createStyleHook";
import { CARD_RADIUS, SPACING } from "../styles/theme";
import { AppButton } from "./AppButton";
import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";

const useStyles = createStyleHook((palette) => ({
  notice: {
    alignItems: "center",
    backgroundColor: `${palette.warning}14`,
    borderColor: `${palette.warning}55`,
    borderRadius: CARD_RADIUS,
    borderWidth: 2,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    paddingLeft: SPACING,
  },
  message: { flexBasis: 140, flexGrow: 1, padding: 8 },
}));

type NoticeProps = {
  message: string;
  action?: { label: string; onPress: () => void };
};

export const Notice = ({ message, action }: NoticeProps): ReactElement => {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.notice}>
      <AppIcon name="alert-outline" size={20} color={palette.warningText} />
      <AppText style={styles.message}>{message}</AppText>
      {action && <AppButton mode="text" {...action} />}
    </View>
  );
};
