import { type ReactElement, useEffect } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Dialog, Portal } from "react-native-paper";

import { useBlockSecondTap } from "@/context/DoubleTapGuard";
import { useOverlays, useOverlayState } from "@/context/OverlayContext";

import { CARD_RADIUS } from "../styles/theme";
import { AppButton } from "./AppButton";
import { AppText } from "./AppText";

const styles = StyleSheet.create({
  dialog: {
    alignSelf: "center",
    borderRadius: CARD_RADIUS,
    maxHeight: "90%",
    maxWidth: 400,
    width: "88%",
  },
  title: { fontSize: 20, fontWeight: "700", lineHeight: 26 },
  content: { paddingBottom: 16, paddingHorizontal: 24 },
  actions: { flexWrap: "wrap", paddingBottom: 12, paddingHorizontal: 12 },
});

/** The app's only dialog. Open it with `useOverlays().showConfirmation`. */
export const ConfirmDialog = (): ReactElement | null => {
  const confirmation = useOverlayState((state) => state.confirmation);
  const isVisible = useOverlayState((state) => state.isConfirmationVisible);
  const { hideConfirmation } = useOverlays();
  const blockSecondTap = useBlockSecondTap();
  // Opening and closing both replace what is under the finger.
  useEffect(() => blockSecondTap(), [blockSecondTap, isVisible]);
  if (confirmation === null) return null;

  const handleConfirm = (): void => {
    // The button stays mounted while the dialog fades out.
    if (!isVisible) return;
    hideConfirmation();
    confirmation.onConfirm();
  };

  return (
    <Portal>
      <Dialog
        visible={isVisible}
        style={styles.dialog}
        onDismiss={hideConfirmation}
      >
        <Dialog.Title style={styles.title}>{confirmation.title}</Dialog.Title>
        <ScrollView contentContainerStyle={styles.content}>
          <AppText>{confirmation.message}</AppText>
        </ScrollView>
        <Dialog.Actions style={styles.actions}>
          <AppButton
            mode="text"
            label={confirmation.cancelLabel ?? "Cancel"}
            onPress={hideConfirmation}
          />
          <AppButton
            mode="text"
            isDestructive
            label={confirmation.confirmLabel}
            onPress={handleConfirm}
          />
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
};
