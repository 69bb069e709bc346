import { useMemo } from "react";

import { useServices } from "@/context/ServicesContext";
import { createStaticDrawing } from "@/keyboard/view/staticDrawing";
import type { Drawing } from "@/schema/drawing";
import type { KeyRemap } from "@/schema/records";
import type { Settings } from "@/schema/settings";

import { createIsolatedDependencies } from "./dependencies";
import { useKeyboardHost } from "./useKeyboardHost";

/** `width` defaults to the width of the viewport. */
export const useStaticDrawing = (
  settings: Settings,
  width?: number,
  remaps?: KeyRemap[],
): Drawing => {
  const { graphemes } = useServices();
  const host = useKeyboardHost();
  return useMemo(
    () =>
      createStaticDrawing(
        createIsolatedDependencies(graphemes, settings, remaps),
        { ...host, width: width ?? host.width },
      ),
    [graphemes, host, remaps, settings, width],
  );
};
