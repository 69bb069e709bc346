import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppButton } from "@/common/components/AppButton";
import { AppIcon } from "@/common/components/AppIcon";
import { AppText } from "@/common/components/AppText";
import { Screen } from "@/common/components/Screen";
import { SwitchRow } from "@/common/components/SwitchRow";
import { useKeyboardStatus } from "@/common/hooks/useKeyboardStatus";
import { useOverlays } from "@/context/OverlayContext";
import { useReloadRecords } from "@/context/RecordsContext";
import { useServices } from "@/context/ServicesContext";
import { writeWithRetry } from "@/records/record";

import { SetupStep } from "../components/SetupStep";
import { StatusRow } from "../components/StatusRow";
import { INSTRUCTIONS } from "../services/instructions";
import { markSetupSeen } from "../services/setupRecord";
import { useSetupStyles } from "../styles/useSetupStyles";

export const SetupScreen = (): ReactElement => {
  const styles = useSetupStyles();
  const navigation = useNavigation();
  const { keyboardSystem, store } = useServices();
  const { showSaveFailure } = useOverlays();
  const { isEnabled, hasFullAccess } = useKeyboardStatus();
  const reloadRecords = useReloadRecords();
  const instructions = INSTRUCTIONS[keyboardSystem.platform];
  const isAndroid = keyboardSystem.platform === "android";

  const handleFullAccessChange = (value: boolean): void => {
    const result = writeWithRetry(() => keyboardSystem.setFullAccess(value));
    if (result !== "saved") showSaveFailure(result);
    reloadRecords();
  };

  const handleContinue = (): void => {
    markSetupSeen(store);
    // On the first launch Home is not in the stack, so it replaces this screen.
    navigation.dispatch(StackActions.popTo("Home"));
  };

  return (
    <Screen
      actions={[
        {
          label: "Open Settings",
          mode: isEnabled ? "outlined" : "contained",
          onPress: () => keyboardSystem.openSettings(),
        },
        {
          label: "Continue",
          mode: isEnabled ? "contained" : "outlined",
          onPress: handleContinue,
        },
      ]}
    >
      <View style={styles.introduction}>
        <AppIcon name="keyboard-outline" size={56} />
        <AppText variant="subtitle" style={styles.centeredText}>
          What you press is what you get
        </AppText>
        <AppText variant="secondary" style={styles.centeredText}>
          No autocorrect. No network.
        </AppText>
      </View>
      <SetupStep
        stepNumber={1}
        title="Enable the keyboard"
        instruction={instructions.enableKeyboard}
      >
        <StatusRow label="Keyboard enabled" isOn={isEnabled} />
      </SetupStep>
      <SetupStep
        stepNumber={2}
        title="Allow Full Access (optional)"
        instruction={instructions.allowFullAccess}
      >
        {isAndroid ? (
          <SwitchRow
            label="Full Access"
            value={hasFullAccess}
            onValueChange={handleFullAccessChange}
          />
        ) : (
          <StatusRow label="Full Access" isOn={hasFullAccess} />
        )}
      </SetupStep>
      <SetupStep
        stepNumber={3}
        title="Switch to it"
        instruction={instructions.switchKeyboard}
      >
        {isAndroid && (
          <AppButton
            label="Choose keyboard"
            mode="text"
            disabled={!isEnabled}
            onPress={() => keyboardSystem.showKeyboardPicker()}
          />
        )}
      </SetupStep>
    </Screen>
  );
};
