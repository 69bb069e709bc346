import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import { createStyleHook } from "../styles/createStyleHook";

const useStyles = createStyleHook((palette) => ({
  subtitle: { color: palette.text, fontSize: 18, fontWeight: "700" },
  heading: { color: palette.text, fontSize: 16, fontWeight: "700" },
  value: { color: palette.primaryText, fontSize: 16, fontWeight: "700" },
  body: { color: palette.text, fontSize: 14, lineHeight: 20 },
  secondary: { color: palette.secondaryText, fontSize: 14, lineHeight: 20 },
  error: { color: palette.errorText, fontSize: 14, lineHeight: 20 },
}));

type AppTextProps = TextProps & {
  variant?: keyof ReturnType<typeof useStyles>;
};

export const AppText = ({
  variant = "body",
  style,
  ...props
}: AppTextProps): ReactElement => {
  const styles = useStyles();
  return <Text style={[styles[variant], style]} {...props} />;
};
