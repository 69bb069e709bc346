import { type ReactElement, useEffect } from "react";
import { useWindowDimensions, View } from "react-native";

import { useBlockSecondTap } from "@/context/DoubleTapGuard";
import { usePalette } from "@/context/ThemeContext";

import { createStyleHook } from "../styles/createStyleHook";
import { CARD_RADIUS, SPACING } from "../styles/theme";
import { AppButton } from "./AppButton";
import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";

/** At a font scale of 1. With less room the action wraps below the message. */
const MIN_MESSAGE_WIDTH = 160;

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
  body: {
    alignItems: "center",
    flexDirection: "row",
    flexGrow: 1,
    flexShrink: 1,
  },
  message: { flex: 1, padding: 8 },
}));

type NoticeProps = {
  message: string;
  action?: { label: string; onPress: () => void };
};

export const Notice = ({ message, action }: NoticeProps): ReactElement => {
  const styles = useStyles();
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const blockSecondTap = useBlockSecondTap();
  // On unmount, the controls below the notice move up under the finger.
  useEffect(() => blockSecondTap, [blockSecondTap]);
  return (
    <View style={styles.notice}>
      <View style={[styles.body, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}>
        <AppIcon name="alert-outline" size={20} color={palette.warningText} />
        <AppText style={styles.message}>{message}</AppText>
      </View>
      {action && <AppButton mode="text" {...action} />}
    </View>
  );
};
