import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { Keyboard } from "react-native";

import { useOverlays } from "@/context/OverlayContext";

/**
 * Asks before the screen closes while `hasChanges` is true. Returns a function
 * that closes the screen without asking, for use after a save or a delete.
 */
export const useUnsavedChangesGuard = (hasChanges: boolean): (() => void) => {
  const navigation = useNavigation();
  const { showConfirmation } = useOverlays();
  const isBypassedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const resumeNavigation = (): void => navigation.dispatch(data.action);
    if (isBypassedRef.current) {
      resumeNavigation();
      return;
    }
    // In landscape the dialog does not fit above the keyboard.
    Keyboard.dismiss();
    showConfirmation({
      title: "Discard changes?",
      message: "Your changes haven't been saved.",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      onConfirm: resumeNavigation,
    });
  });

  return () => {
    isBypassedRef.current = true;
    navigation.goBack();
  };
};
