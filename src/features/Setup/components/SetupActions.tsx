import type { ReactElement } from "react";
import { View } from "react-native";

import { AppButton } from "@/common/components/AppButton";
import { useContentStyle } from "@/common/hooks/useContentStyle";
import { useServices } from "@/context/ServicesContext";
import { useViewport } from "@/context/ViewportContext";

import { useSetupStyles } from "../styles/useSetupStyles";

/** On a shorter screen the buttons share one row. */
const MIN_STACKED_SCREEN_HEIGHT = 800;

type SetupActionsProps = {
  isKeyboardEnabled: boolean;
  onContinue: () => void;
};

/** Stays visible below the scrolling steps. */
export const SetupActions = ({
  isKeyboardEnabled,
  onContinue,
}: SetupActionsProps): ReactElement => {
  const styles = useSetupStyles();
  const contentStyle = useContentStyle();
  const { keyboardSystem } = useServices();
  const isShortScreen = useViewport().height < MIN_STACKED_SCREEN_HEIGHT;
  return (
    <View
      style={[contentStyle, styles.actions, isShortScreen && styles.actionRow]}
    >
      <AppButton
        label="Open Settings"
        mode={isKeyboardEnabled ? "outlined" : "contained"}
        style={styles.action}
        onPress={() => keyboardSystem.openSettings()}
      />
      <AppButton
        label="Continue"
        mode={isKeyboardEnabled ? "contained" : "outlined"}
        style={styles.action}
        onPress={onContinue}
      />
    </View>
  );
};
