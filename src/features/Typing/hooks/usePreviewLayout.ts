import { useState } from "react";

import { useRecord } from "@/context/RecordsContext";
import type { Settings } from "@/schema/settings";

interface PreviewLayout {
  overrides: Pick<Settings, "layout">;
  placeholder: string;
}

const CODING_PREVIEW: PreviewLayout = {
  overrides: { layout: "coding" },
  placeholder: "Try Tab on the Coding layout",
};

const PROSE_PREVIEW: PreviewLayout = {
  overrides: { layout: "standard" },
  placeholder: "Try it on the Standard layout",
};

const findPreviewLayout = (
  previous: Settings,
  current: Settings,
): PreviewLayout | null => {
  if (current.layout !== "coding")
    return previous.indent === current.indent ? null : CODING_PREVIEW;
  const isProseChange =
    previous.doubleSpace !== current.doubleSpace ||
    previous.autoCapitals !== current.autoCapitals;
  return isProseChange ? PROSE_PREVIEW : null;
};

/**
 * Returns the layout on which the setting that changed last has an effect, or
 * null if it has one on the user's own layout.
 */
export const usePreviewLayout = (): PreviewLayout | null => {
  const { settings } = useRecord("settings");
  const [previousSettings, setPreviousSettings] = useState(settings);
  const [previewLayout, setPreviewLayout] = useState<PreviewLayout | null>(
    null,
  );
  if (settings !== previousSettings) {
    setPreviousSettings(settings);
    setPreviewLayout(findPreviewLayout(previousSettings, settings));
  }
  return previewLayout;
};
