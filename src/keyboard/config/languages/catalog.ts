import { ARRANGEMENT_DEFINITIONS, LANGUAGE_DEFINITIONS } from "./definitions";

export const LATIN_SCRIPT = "Latin";

const LATIN_ARRANGEMENT_IDS = [
  "qwerty",
  "qwertz",
  "azerty",
  "dvorak",
  "colemak",
];

interface CatalogArrangement {
  id: string;
  name: string;
  /** The entry of the `languages` setting, such as `en` or `en:dvorak`. */
  languageId: string;
}

export interface CatalogLanguage {
  /** The BCP 47 tag, which is also the language id of the default arrangement. */
  tag: string;
  englishName: string;
  nativeName: string;
  script: string;
  /** The first is the default. */
  arrangements: CatalogArrangement[];
}

export const getCatalogLanguage = (tag: string): CatalogLanguage => {
  const { englishName, nativeName, script, arrangementIds } =
    LANGUAGE_DEFINITIONS[tag];
  const generalIds = script === LATIN_SCRIPT ? LATIN_ARRANGEMENT_IDS : [];
  const arrangements = [...new Set([...arrangementIds, ...generalIds])].map(
    (id, index) => ({
      id,
      name: ARRANGEMENT_DEFINITIONS[id].name,
      languageId: index === 0 ? tag : `${tag}:${id}`,
    }),
  );
  return { tag, englishName, nativeName, script, arrangements };
};

/** In the order of the languages' own names. */
export const LANGUAGE_CATALOG: CatalogLanguage[] =
  Object.keys(LANGUAGE_DEFINITIONS).map(getCatalogLanguage);
