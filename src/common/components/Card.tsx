import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { createStyleHook } from "../styles/createStyleHook";
import { CARD_RADIUS, SPACING } from "../styles/theme";

const useStyles = createStyleHook((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderColor: palette.cardBorder,
    borderRadius: CARD_RADIUS,
    borderWidth: 2,
    boxShadow: `0 2px 4px ${palette.keyShadow}55`,
  },
  padded: { gap: SPACING, padding: SPACING },
  unpadded: { overflow: "hidden" },
}));

type CardProps = ViewProps & {
  /** Pass false for pressable rows, which bring their own padding. */
  hasPadding?: boolean;
};

export const Card = ({
  hasPadding = true,
  style,
  ...props
}: CardProps): ReactElement => {
  const styles = useStyles();
  return (
    <View
      style={[styles.card, hasPadding ? styles.padded : styles.unpadded, style]}
      {...props}
    />
  );
};
