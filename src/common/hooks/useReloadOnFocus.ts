import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { useServices } from "@/context/ServicesContext";

/**
 * Calls `reload` when the screen gains focus and, while it has focus, on each
 * return to the app. `reload` must be memoised.
 */
export const useReloadOnFocus = (reload: () => void): void => {
  const { keyboardSystem } = useServices();
  useFocusEffect(
    useCallback(() => {
      reload();
      return keyboardSystem.addChangeListener(reload);
    }, [keyboardSystem, reload]),
  );
};
