import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { AppButton } from "@/common/components/AppButton";
import { AppText } from "@/common/components/AppText";
import { EmptyState } from "@/common/components/EmptyState";
import { useServices } from "@/context/ServicesContext";

import { CLIP_MESSAGES } from "../services/clipMessages";
import { useClipboardStyles } from "../styles/useClipboardStyles";

export const GrantInstructions = (): ReactElement => {
  const navigation = useNavigation();
  const styles = useClipboardStyles();
  const { keyboardSystem } = useServices();
  const isIos = keyboardSystem.platform === "ios";
  return (
    <EmptyState icon="lock-outline" message={CLIP_MESSAGES.noFullAccess}>
      <AppText variant="secondary" style={styles.centeredText}>
        {isIos
          ? "In Settings, open Keyboards and turn on Allow Full Access."
          : "In the Setup Guide, turn on the Full Access switch."}{" "}
        Your clips never leave this phone.
      </AppText>
      {isIos ? (
        <AppButton
          label="Open Settings"
          onPress={() => keyboardSystem.openSettings()}
        />
      ) : (
        <AppButton
          label="Open Setup Guide"
          onPress={() => navigation.navigate("Setup")}
        />
      )}
    </EmptyState>
  );
};
