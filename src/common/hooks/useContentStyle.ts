import { useMemo } from "react";
import type { ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_CONTENT_WIDTH, SPACING } from "../styles/theme";

/**
 * Returns the `contentContainerStyle` of a screen's scroll view or list.
 * `bottomClearance` reserves extra space, as for a floating button. It has no
 * `gap`, which FlatList omits from its row offsets: list rows use margins.
 */
export const useContentStyle = (bottomClearance = 0): ViewStyle => {
  const { bottom, left, right } = useSafeAreaInsets();
  return useMemo(
    () => ({
      alignSelf: "center",
      maxWidth: MAX_CONTENT_WIDTH + left + right,
      paddingBottom: SPACING + bottom + bottomClearance,
      paddingLeft: SPACING + left,
      paddingRight: SPACING + right,
      paddingTop: SPACING / 2,
      width: "100%",
    }),
    [bottom, bottomClearance, left, right],
  );
};
