const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Removes the differences in case and accents that a search ignores. */
export const foldSearchText = (text: string): string =>
  text.toLowerCase().normalize("NFD").replace(COMBINING_ACCENTS, "");
