import { useState } from "react";

import { useRecord } from "@/context/RecordsContext";
import type { Settings } from "@/schema/settings";

interface TrialLayout {
  overrides: Pick<Settings, "layout">;
  placeholder: string;
}

const CODING_TRIAL: TrialLayout = {
  overrides: { layout: "coding" },
  placeholder: "Try Tab on the Coding layout",
};

const PROSE_TRIAL: TrialLayout = {
  overrides: { layout: "standard" },
  placeholder: "Try it on the Standard layout",
};

const findTrialLayout = (
  previous: Settings,
  current: Settings,
): TrialLayout | null => {
  if (current.layout !== "coding")
    return previous.indent === current.indent ? null : CODING_TRIAL;
  const isProseChange =
    previous.doubleSpace !== current.doubleSpace ||
    previous.autoCapitals !== current.autoCapitals;
  return isProseChange ? PROSE_TRIAL : null;
};

/**
 * Returns the layout on which the setting that changed last has an effect, or
 * null if it has one on the user's own layout.
 */
export const useTrialLayout = (): TrialLayout | null => {
  const { settings } = useRecord("settings");
  const [previousSettings, setPreviousSettings] = useState(settings);
  const [trialLayout, setTrialLayout] = useState<TrialLayout | null>(null);
  if (settings !== previousSettings) {
    setPreviousSettings(settings);
    setTrialLayout(findTrialLayout(previousSettings, settings));
  }
  return trialLayout;
};
