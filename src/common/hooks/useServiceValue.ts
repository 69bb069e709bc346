import { startTransition, useCallback, useReducer, useRef } from "react";

import { useServices } from "@/context/ServicesContext";
import type { Services } from "@/services/services";

import { useReloadOnFocus } from "./useReloadOnFocus";

/**
 * Returns the result of `readValue` and a function that reloads it in a
 * transition. It also reloads as `useReloadOnFocus` does.
 */
export const useServiceValue = <Value>(
  readValue: (services: Services) => Value,
): [value: Value, reloadValue: () => void] => {
  const services = useServices();
  // A reducer runs in the background render, so a read never delays its caller.
  const [value, readAgain] = useReducer(
    () => readValue(services),
    services,
    readValue,
  );
  const reloadValue = useCallback(() => startTransition(readAgain), []);
  // The first focus directly follows the initial read.
  const isFirstFocusRef = useRef(true);
  useReloadOnFocus(
    useCallback(() => {
      if (!isFirstFocusRef.current) reloadValue();
      isFirstFocusRef.current = false;
    }, [reloadValue]),
  );
  return [value, reloadValue];
};
