import { useMemo } from "react";

import { createIsolatedDependencies } from "@/common/keyboard/dependencies";
import { useKeyboardHost } from "@/common/keyboard/useKeyboardHost";
import { useServices } from "@/context/ServicesContext";
import { createStaticDrawing } from "@/keyboard/view/staticDrawing";
import { LAYOUTS, type Settings } from "@/schema/settings";

import type { KeyAddress } from "../services/remapRecords";

/** Lists the keys that each layout has with the rows of `settings`. */
export const useVisibleKeys = (settings: Settings): KeyAddress[] => {
  const { graphemes } = useServices();
  const host = useKeyboardHost();
  return useMemo(
    () =>
      LAYOUTS.flatMap((layout) => {
        const { keys } = createStaticDrawing(
          createIsolatedDependencies(graphemes, { ...settings, layout }),
          host,
        );
        return keys.map(({ id }) => ({ layout, keyId: id }));
      }),
    [graphemes, host, settings],
  );
};
