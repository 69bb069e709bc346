import { foldSearchText } from "@/common/foldSearchText";
import {
  type CatalogLanguage,
  LANGUAGE_CATALOG,
} from "@/keyboard/config/languages/catalog";

/** Ignores case and accents. Names that start with `query` come first. */
export const searchLanguages = (query: string): CatalogLanguage[] => {
  const term = foldSearchText(query.trim());
  const prefixMatches: CatalogLanguage[] = [];
  const otherMatches: CatalogLanguage[] = [];
  for (const language of LANGUAGE_CATALOG) {
    const names = [language.englishName, language.nativeName].map(
      foldSearchText,
    );
    if (names.some((name) => name.startsWith(term)))
      prefixMatches.push(language);
    else if (names.some((name) => name.includes(term)))
      otherMatches.push(language);
  }
  return [...prefixMatches, ...otherMatches];
};
