import { useMemo } from "react";

import { useEnabledLanguages } from "@/common/hooks/useEnabledLanguages";
import { KEYBOARD_RESOURCES } from "@/keyboard/config/resources";
import { loadLanguageConfig } from "@/keyboard/engine/languages/languageIds";
import type { LanguageConfig } from "@/schema/language";

/** The app cannot see which language is active on the keyboard. */
export const useFirstLanguage = (): LanguageConfig => {
  const [{ id }] = useEnabledLanguages();
  return useMemo(() => loadLanguageConfig(KEYBOARD_RESOURCES, id), [id]);
};
