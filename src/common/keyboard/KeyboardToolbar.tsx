import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { createStyleHook } from "../styles/createStyleHook";
import { MIN_TOUCH_SIZE, SPACING } from "../styles/theme";

export const TOOLBAR_HEIGHT = MIN_TOUCH_SIZE;

const useStyles = createStyleHook((palette) => ({
  toolbar: {
    alignItems: "center",
    borderBottomColor: palette.functionKey,
    borderBottomWidth: 1,
    flexDirection: "row",
    minHeight: TOOLBAR_HEIGHT,
    paddingLeft: SPACING,
  },
}));

/** The row above a keyboard that shows the typed text. */
export const KeyboardToolbar = ({
  children,
}: PropsWithChildren): ReactElement => {
  const styles = useStyles();
  return <View style={styles.toolbar}>{children}</View>;
};
