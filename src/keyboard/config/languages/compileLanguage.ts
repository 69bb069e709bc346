import type { DateNames, LanguageConfig } from "@/schema/language";

import { compileCaseExceptions } from "./caseExceptions";
import { LANGUAGE_CATALOG } from "./catalog";
import { compileCharacters } from "./characters";
import dateNames from "./dateNames.json";
import { ARRANGEMENT_DEFINITIONS, LANGUAGE_DEFINITIONS } from "./definitions";
import { compileCodingRows, compileLetterRows } from "./letterRows";

const DATE_NAMES: Record<string, DateNames> = dateNames;

/** The ids of the resources, which are safe in file names: `en`, `en_dvorak`. */
export const LANGUAGE_IDS = LANGUAGE_CATALOG.flatMap(({ arrangements }) =>
  arrangements.map(({ languageId }) => languageId.replace(":", "_")),
);

/** `resourceId` must be one of `LANGUAGE_IDS`. */
export const compileLanguage = (resourceId: string): LanguageConfig => {
  const [tag, arrangementId] = resourceId.split("_");
  const language = LANGUAGE_DEFINITIONS[tag];
  const { name, rows } =
    ARRANGEMENT_DEFINITIONS[arrangementId ?? language.arrangementIds[0]];
  const caseExceptions = compileCaseExceptions(language);
  return {
    tag,
    nativeName:
      arrangementId === undefined
        ? language.nativeName
        : `${language.nativeName} ${name}`,
    hasCapitals: language.shiftedCharacters === undefined,
    caseExceptions,
    dateNames: DATE_NAMES[tag],
    characters: compileCharacters(language, rows, caseExceptions),
    prose: compileLetterRows(rows, tag),
    coding: compileCodingRows(rows),
  };
};
