import type { ReactElement, ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { createStyleHook } from "../styles/createStyleHook";
import { MONOSPACE_FONT } from "../styles/theme";
import { AppText } from "./AppText";

const useStyles = createStyleHook((palette) => ({
  box: {
    backgroundColor: palette.background,
    borderColor: palette.cardBorder,
    borderRadius: 8,
    borderWidth: 1,
    paddingHorizontal: 10,
    paddingVertical: 6,
  },
  text: { fontFamily: MONOSPACE_FONT },
  emphasized: { color: palette.primaryText, fontWeight: "700" },
}));

type MonospaceBoxProps = {
  /** A string, or nested `Text` elements. */
  text: ReactNode;
  /** Bold and violet, as for a macro trigger. */
  isEmphasized?: boolean;
  style?: StyleProp<ViewStyle>;
};

export const MonospaceBox = ({
  text,
  isEmphasized = false,
  style,
}: MonospaceBoxProps): ReactElement => {
  const styles = useStyles();
  return (
    <View style={[styles.box, style]}>
      <AppText style={[styles.text, isEmphasized && styles.emphasized]}>
        {text}
      </AppText>
    </View>
  );
};
