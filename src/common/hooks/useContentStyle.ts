import type { ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_CONTENT_WIDTH, SPACING } from "../styles/theme";

/** Centres a screen's content and keeps it inside the safe area. */
export const useContentStyle = (): ViewStyle => {
  const { bottom, left, right } = useSafeAreaInsets();
  return {
    alignSelf: "center",
    maxWidth: MAX_CONTENT_WIDTH + left + right,
    paddingBottom: SPACING + bottom,
    paddingLeft: SPACING + left,
    paddingRight: SPACING + right,
    paddingTop: SPACING / 2,
    width: "100%",
  };
};
