import { useMemo, useState } from "react";

import { useRecord } from "@/context/RecordsContext";
import type { LanguageChoice } from "@/keyboard/engine/languages/languageIds";
import type { Settings } from "@/schema/settings";

import { useEnabledLanguages } from "./useEnabledLanguages";

export interface LanguageSelection {
  enabledLanguages: LanguageChoice[];
  selectedLanguage: LanguageChoice;
  selectLanguage: (languageId: string) => void;
  /** The user's settings, with only the selected language enabled. */
  settings: Settings;
}

/** For a screen that shows one of the enabled languages at a time. */
export const useLanguageSelection = (): LanguageSelection => {
  const storedSettings = useRecord("settings").settings;
  const enabledLanguages = useEnabledLanguages();
  const [selectedId, selectLanguage] = useState<string>();
  const selectedLanguage =
    enabledLanguages.find(({ id }) => id === selectedId) ?? enabledLanguages[0];
  const settings = useMemo(
    () => ({ ...storedSettings, languages: [selectedLanguage.id] }),
    [storedSettings, selectedLanguage.id],
  );
  return { enabledLanguages, selectedLanguage, selectLanguage, settings };
};
