import {
  DEFAULT_LANGUAGE_ID,
  LANGUAGE_NOTICES,
  LANGUAGE_SUMMARIES,
  LATIN_FIELD_KINDS,
} from "@/keyboard/config/parameters/languages";
import { toText } from "@/records/json";
import { readRecord, writeRecord } from "@/records/record";
import type { Host } from "@/schema/events";
import type { ItemKind } from "@/schema/keyboardConfig";
import { RECORD_KEYS } from "@/schema/records";
import { SETTING_DEFINITIONS, type Settings } from "@/schema/settings";

import type { EngineDependencies, Environment } from "../environment";
import type { GridItem } from "../layout/types";
import type { Output } from "../output";
import { changeQuickSetting } from "../storage/quickSettings";
import {
  createLanguagesSetting,
  type LanguageChoice,
  listEnabledLanguages,
  loadLanguageConfig,
  parseLanguageIds,
} from "./languageIds";

interface ActiveLanguage {
  id: string;
  /** The field overrode the remembered language, so no switch in it is stored. */
  isTemporary: boolean;
}

const suitsField = (host: Host, { language }: LanguageChoice): boolean =>
  language.isLatin || !LATIN_FIELD_KINDS.includes(host.fieldKind);

export const findInitialLanguage = (
  { localStore }: EngineDependencies,
  host: Host,
  settings: Settings,
): ActiveLanguage => {
  const enabled = listEnabledLanguages(
    settings.languages,
    host.systemLanguages,
  );
  const { fields } = readRecord(localStore, RECORD_KEYS.activeLanguage);
  const remembered =
    enabled.find(({ id }) => id === toText(fields.id)) ?? enabled[0];
  if (suitsField(host, remembered))
    return { id: remembered.id, isTemporary: false };
  const latin = enabled.find(({ language }) => language.isLatin);
  return { id: latin?.id ?? DEFAULT_LANGUAGE_ID, isTemporary: true };
};

/** The enabled languages. Its methods keep `Environment.language` current. */
export class Languages {
  /** The language to return to after a search, or null outside one. */
  private beforeSearch: ActiveLanguage | null = null;

  constructor(
    private readonly environment: Environment,
    private readonly output: Output,
    private active: ActiveLanguage,
  ) {}

  isMultilingual(): boolean {
    return this.listAvailableIds().length > 1;
  }

  selectNextLanguage(): void {
    const ids = this.listAvailableIds();
    this.switchLanguage(ids[(ids.indexOf(this.active.id) + 1) % ids.length]);
  }

  /** Emoji have English names, so a search offers English and stores no switch. */
  setSearching(isSearching: boolean): void {
    if (this.beforeSearch !== null) this.setActiveLanguage(this.beforeSearch);
    this.beforeSearch = isSearching ? this.active : null;
    if (isSearching) this.active = { id: this.active.id, isTemporary: true };
  }

  /** Enables the language if necessary, and makes it the active one. */
  selectLanguage(id: string): void {
    if (!this.listAvailableIds().includes(id))
      this.saveEnabledIds([...this.listEnabledIds(), id]);
    if (this.listAvailableIds().includes(id)) this.switchLanguage(id);
  }

  removeLanguage(id: string): void {
    this.saveEnabledIds(this.listEnabledIds().filter((other) => other !== id));
    if (!this.listAvailableIds().includes(this.active.id)) this.resetLanguage();
  }

  /** Call it after the host, and with it perhaps the settings, have changed. */
  handleHostChange(previous: Host): void {
    const { host } = this.environment;
    if (
      host.fieldKind !== previous.fieldKind ||
      host.hasFullAccess !== previous.hasFullAccess ||
      !this.listAvailableIds().includes(this.active.id)
    )
      this.resetLanguage();
  }

  /**
   * Lists the enabled languages, the other languages, and then the other
   * arrangements of the enabled ones. An item's output is its language id.
   */
  listItems(): GridItem[] {
    const enabledIds = this.listEnabledIds();
    const getKind = (id: string): ItemKind => {
      if (id === this.active.id) return "activeLanguage";
      return enabledIds.includes(id) ? "enabledLanguage" : "language";
    };
    return parseLanguageIds([
      ...this.listAvailableIds(),
      ...LANGUAGE_SUMMARIES.map(({ tag }) => tag),
      ...this.listEnabled().flatMap(({ language }) =>
        language.arrangementIds.map((id) => `${language.tag}:${id}`),
      ),
    ]).map(({ id, name }) => ({
      id: `language:${id}`,
      label: name,
      outputs: [id],
      kind: getKind(id),
    }));
  }

  private listEnabled(): LanguageChoice[] {
    const { host, settings } = this.environment;
    return listEnabledLanguages(settings.languages, host.systemLanguages);
  }

  private listEnabledIds(): string[] {
    return this.listEnabled().map(({ id }) => id);
  }

  /** Lists the enabled languages, and English if none of them suits the input. */
  private listAvailableIds(): string[] {
    const enabled = this.listEnabled();
    const ids = enabled.map(({ id }) => id);
    const suitsInput = (choice: LanguageChoice): boolean =>
      this.beforeSearch === null
        ? suitsField(this.environment.host, choice)
        : choice.language.isLatin;
    return enabled.some(suitsInput) ? ids : [...ids, DEFAULT_LANGUAGE_ID];
  }

  /** Shows a notice instead if `ids` is empty or exceeds the setting's limit. */
  private saveEnabledIds(ids: string[]): void {
    const { environment, output } = this;
    const setting = createLanguagesSetting(environment.settings.languages, ids);
    if (ids.length === 0) output.notice = LANGUAGE_NOTICES.lastLanguage;
    else if (setting.length > SETTING_DEFINITIONS.languages.maxCount)
      output.notice = LANGUAGE_NOTICES.tooManyLanguages;
    else changeQuickSetting(environment, output, "languages", setting);
  }

  private switchLanguage(id: string): void {
    const { isTemporary } = this.active;
    this.setActiveLanguage({ id, isTemporary });
    if (isTemporary) return;
    const { localStore } = this.environment.dependencies;
    writeRecord(
      localStore,
      readRecord(localStore, RECORD_KEYS.activeLanguage),
      {
        id,
      },
    );
  }

  private resetLanguage(): void {
    const { dependencies, host, settings } = this.environment;
    this.setActiveLanguage(findInitialLanguage(dependencies, host, settings));
    if (this.beforeSearch !== null) this.beforeSearch = this.active;
  }

  private setActiveLanguage(active: ActiveLanguage): void {
    const { resources } = this.environment.dependencies;
    this.active = active;
    this.environment.language = loadLanguageConfig(resources, active.id);
  }
}
