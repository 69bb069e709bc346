import { useSettings } from "@/common/hooks/useSettings";
import { useSystemLanguages } from "@/common/hooks/useSystemLanguages";
import { useOverlays } from "@/context/OverlayContext";
import { useServices } from "@/context/ServicesContext";
import {
  createLanguagesSetting,
  listEnabledLanguages,
} from "@/keyboard/engine/languages/languageIds";
import { readSettings } from "@/records/settings";
import { SETTING_DEFINITIONS } from "@/schema/settings";

const { maxCount } = SETTING_DEFINITIONS.languages;

/** On failure, tells the user and returns false. */
type LanguagesUpdater = (transformIds: (ids: string[]) => string[]) => boolean;

/** Returns a function that transforms and saves the enabled language ids. */
export const useUpdateLanguages = (): LanguagesUpdater => {
  const { store } = useServices();
  const { showSnackbar } = useOverlays();
  const { updateSettings } = useSettings();
  const systemLanguages = useSystemLanguages();
  return (transformIds) => {
    // An Undo can run after later changes, so it must not use rendered state.
    const storedIds = readSettings(store).settings.languages;
    const ids = listEnabledLanguages(storedIds, systemLanguages).map(
      ({ id }) => id,
    );
    const languages = createLanguagesSetting(storedIds, transformIds(ids));
    if (languages.length <= maxCount) return updateSettings({ languages });
    showSnackbar(`You can have ${maxCount} languages. Remove one first.`);
    return false;
  };
};
