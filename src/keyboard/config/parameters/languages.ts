export const DEFAULT_LANGUAGE_ID = "en";
