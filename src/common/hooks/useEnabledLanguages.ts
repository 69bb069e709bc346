import { useMemo } from "react";

import { useRecord } from "@/context/RecordsContext";
import {
  type LanguageChoice,
  listEnabledLanguages,
} from "@/keyboard/engine/languages/languageIds";

import { useSystemLanguages } from "./useSystemLanguages";

/** The languages that the keyboard offers, in order. Never empty. */
export const useEnabledLanguages = (): LanguageChoice[] => {
  const { languages } = useRecord("settings").settings;
  const systemLanguages = useSystemLanguages();
  return useMemo(
    () => listEnabledLanguages(languages, systemLanguages),
    [languages, systemLanguages],
  );
};
