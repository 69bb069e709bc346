export interface Locales {
  /** The phone's languages as BCP 47 tags, the preferred one first. */
  getLanguageTags(): string[];
}
