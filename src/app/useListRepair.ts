import { useEffect } from "react";

import { useServices } from "@/context/ServicesContext";
import { repairLists } from "@/records/recovery";

/** Repairs truncated list records at launch and on each return to the app. */
export const useListRepair = (): void => {
  const { graphemes, keyboardSystem, store } = useServices();
  useEffect(() => {
    const runRepair = (): void => repairLists(store, graphemes);
    runRepair();
    return keyboardSystem.addChangeListener(runRepair);
  }, [graphemes, keyboardSystem, store]);
};
