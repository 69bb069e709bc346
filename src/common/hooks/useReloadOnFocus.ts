import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { useServices } from "@/context/ServicesContext";

import { addRecordChangeListener } from "../recordChanges";

/**
 * Calls `reloadData` when the screen gains focus and, while it has focus, on
 * each return to the app and each `notifyRecordChange`. It must be memoised.
 */
export const useReloadOnFocus = (reloadData: () => void): void => {
  const { keyboardSystem } = useServices();
  useFocusEffect(
    useCallback(() => {
      reloadData();
      const removeSystemListener = keyboardSystem.addChangeListener(reloadData);
      const removeRecordListener = addRecordChangeListener(reloadData);
      return () => {
        removeSystemListener();
        removeRecordListener();
      };
    }, [keyboardSystem, reloadData]),
  );
};
