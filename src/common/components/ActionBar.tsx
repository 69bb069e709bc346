import type { ReactElement } from "react";
import { View } from "react-native";

import { useContentStyle } from "../hooks/useContentStyle";
import { createStyleHook } from "../styles/createStyleHook";
import { SPACING } from "../styles/theme";
import { AppButton, type AppButtonProps } from "./AppButton";
import { BottomBar } from "./BottomBar";

const useStyles = createStyleHook((palette) => ({
  bar: { borderTopColor: palette.divider, borderTopWidth: 1 },
  row: {
    alignItems: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACING,
    paddingTop: SPACING,
  },
  button: { flexGrow: 1 },
}));

type ActionBarProps = { actions: AppButtonProps[] };

export const ActionBar = ({ actions }: ActionBarProps): ReactElement => {
  const styles = useStyles();
  const contentStyle = useContentStyle();
  return (
    <BottomBar style={styles.bar}>
      <View style={[contentStyle, styles.row]}>
        {actions.map((action) => (
          <AppButton key={action.label} style={styles.button} {...action} />
        ))}
      </View>
    </BottomBar>
  );
};
