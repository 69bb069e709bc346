import { useMemo } from "react";

import { useAppearance } from "@/context/ThemeContext";
import { useViewport } from "@/context/ViewportContext";
import type { Host } from "@/schema/events";

import { useKeyboardStatus } from "../hooks/useKeyboardStatus";
import { useSystemLanguages } from "../hooks/useSystemLanguages";

/**
 * The host of a keyboard inside the app. Full Access gates its clipboard and
 * haptics, but not its records.
 */
export const useKeyboardHost = (): Host => {
  const { width, height } = useViewport();
  const appearance = useAppearance();
  const { hasFullAccess } = useKeyboardStatus();
  const systemLanguages = useSystemLanguages();
  return useMemo(
    () => ({
      width,
      screenHeight: height,
      isLandscape: width > height,
      appearance,
      fieldKind: "text",
      returnAction: "newline",
      hasFullAccess,
      isLocked: false,
      allowsLearning: false,
      systemLanguages,
      allowsRewrites: true,
      lineBreakHandling: "literal",
      globe: "none",
      gatesSharedStore: false,
      truncatesSelection: false,
      setsSelection: true,
      mayMoveByGrapheme: false,
      acceptsKeyEvents: false,
      allowsOverflow: true,
      maxUndoUnits: null,
    }),
    [appearance, hasFullAccess, height, systemLanguages, width],
  );
};
