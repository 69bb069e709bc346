import type { Locales } from "@/services/locales";

export class MemoryLocales implements Locales {
  constructor(public languageTags: string[]) {}

  getLanguageTags(): string[] {
    return this.languageTags;
  }
}
