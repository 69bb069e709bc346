import type { RestoreResult } from "@/context/OverlayContext";
import {
  createLanguagesSetting,
  listEnabledLanguages,
  parseLanguageIds,
} from "@/keyboard/engine/languages/languageIds";
import { formatTimestamp } from "@/records/record";
import { readSettings, writeSettings } from "@/records/settings";
import type { WriteResult } from "@/schema/records";
import { SETTING_DEFINITIONS } from "@/schema/settings";
import type { Services } from "@/services/services";

import { insertLanguageId } from "./languageList";

// An Undo can run after later changes, so each function reads the store anew.

type LanguageServices = Pick<Services, "locales" | "store">;

export type IdsTransform = (ids: string[]) => string[];

const { maxCount } = SETTING_DEFINITIONS.languages;

/** Transforms the enabled language ids. Over the limit, returns a message. */
export const saveLanguages = (
  { locales, store }: LanguageServices,
  transformIds: IdsTransform,
): WriteResult | { message: string } => {
  const { record, settings } = readSettings(store);
  const ids = listEnabledLanguages(
    settings.languages,
    locales.getLanguageTags(),
  ).map(({ id }) => id);
  const languages = createLanguagesSetting(
    settings.languages,
    transformIds(ids),
  );
  return languages.length <= maxCount
    ? writeSettings(store, record, { languages }, formatTimestamp(Date.now()))
    : { message: `You can have ${maxCount} languages. Remove one first.` };
};

export const restoreLanguage = (
  services: LanguageServices,
  id: string,
  index: number,
): RestoreResult =>
  saveLanguages(services, (ids) =>
    ids.includes(id) ? ids : insertLanguageId(ids, id, index),
  );

/** Undoes a return to the phone's languages. */
export const restoreLanguageList = (
  services: LanguageServices,
  ids: string[],
): RestoreResult => {
  const { languages } = readSettings(services.store).settings;
  return parseLanguageIds(languages).length === 0
    ? saveLanguages(services, () => ids)
    : { message: "Not restored: you have changed your languages since." };
};
