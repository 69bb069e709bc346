import {
  ARRANGEMENT_NAMES,
  DEFAULT_LANGUAGE_ID,
  LANGUAGE_SUMMARIES,
  SYSTEM_LANGUAGE_ALIASES,
} from "@/keyboard/config/parameters/languages";
import type { KeyboardResources } from "@/keyboard/config/resources";
import type { LanguageConfig, LanguageSummary } from "@/schema/language";

// A language id is a tag, such as `en`, or a tag and an arrangement: `en:dvorak`.

export interface LanguageChoice {
  /** The canonical id, which omits a default arrangement. */
  id: string;
  language: LanguageSummary;
  arrangementId: string;
  /** The language's own name, and its arrangement's unless that is the default. */
  name: string;
}

const createLanguageChoice = (
  language: LanguageSummary,
  arrangementId: string,
): LanguageChoice => {
  const { tag, nativeName, arrangementIds } = language;
  const isDefault = arrangementId === arrangementIds[0];
  return {
    id: isDefault ? tag : `${tag}:${arrangementId}`,
    language,
    arrangementId,
    name: isDefault
      ? nativeName
      : `${nativeName} ${ARRANGEMENT_NAMES[arrangementId]}`,
  };
};

/** Returns null if this release lacks the language or the arrangement. */
export const parseLanguageId = (id: string): LanguageChoice | null => {
  const parts = id.split(":");
  const language = LANGUAGE_SUMMARIES.find(({ tag }) => tag === parts[0]);
  if (language === undefined || parts.length > 2) return null;
  const arrangementId = parts[1] ?? language.arrangementIds[0];
  return language.arrangementIds.includes(arrangementId)
    ? createLanguageChoice(language, arrangementId)
    : null;
};

/** Skips unknown and repeated ids. */
export const parseLanguageIds = (ids: string[]): LanguageChoice[] => {
  const choices: LanguageChoice[] = [];
  for (const choice of ids.map(parseLanguageId)) {
    if (choice !== null && !choices.some(({ id }) => id === choice.id))
      choices.push(choice);
  }
  return choices;
};

const convertSystemTag = (systemTag: string): string => {
  const [tag, ...subtags] = systemTag
    .toLowerCase()
    .replaceAll("_", "-")
    .split("-");
  const alias = [...subtags.map((subtag) => `${tag}-${subtag}`), tag].find(
    (candidate) => Object.hasOwn(SYSTEM_LANGUAGE_ALIASES, candidate),
  );
  return alias === undefined ? tag : SYSTEM_LANGUAGE_ALIASES[alias];
};

/**
 * Lists the languages of `storedIds`, the `languages` setting. If it has none
 * that this release knows, lists English and then `systemLanguages`.
 */
export const listEnabledLanguages = (
  storedIds: string[],
  systemLanguages: string[],
): LanguageChoice[] => {
  const stored = parseLanguageIds(storedIds);
  if (stored.length > 0) return stored;
  return parseLanguageIds([
    DEFAULT_LANGUAGE_ID,
    ...systemLanguages.map(convertSystemTag),
  ]);
};

/** Returns the setting that enables `enabledIds` and keeps a later release's ids. */
export const createLanguagesSetting = (
  storedIds: string[],
  enabledIds: string[],
): string[] => [
  ...enabledIds,
  ...storedIds.filter((id) => parseLanguageId(id) === null),
];

/** `id` must be canonical. A colon is not safe in a resource's file name. */
export const loadLanguageConfig = (
  resources: KeyboardResources,
  id: string,
): LanguageConfig => resources.loadLanguage(id.replace(":", "_"));
