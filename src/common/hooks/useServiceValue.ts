import { startTransition, useCallback, useRef, useState } from "react";

import { useServices } from "@/context/ServicesContext";
import type { Services } from "@/services/services";

import { useReloadOnFocus } from "./useReloadOnFocus";

/**
 * Returns the result of `readValue` and a function that reloads it. It also
 * reloads as `useReloadOnFocus` does. `readValue` must be a stable function.
 */
export const useServiceValue = <Value>(
  readValue: (services: Services) => Value,
): [value: Value, reloadValue: () => void] => {
  const services = useServices();
  const [value, setValue] = useState(() => readValue(services));
  const reloadValue = useCallback(
    () => setValue(readValue(services)),
    [readValue, services],
  );
  // The first focus directly follows the initial read.
  const isFirstFocusRef = useRef(true);
  useReloadOnFocus(
    useCallback(() => {
      if (!isFirstFocusRef.current) startTransition(reloadValue);
      isFirstFocusRef.current = false;
    }, [reloadValue]),
  );
  return [value, reloadValue];
};
