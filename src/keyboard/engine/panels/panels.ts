import type { KeyRemap } from "@/schema/records";
import type { Panel } from "@/schema/commands";
import type { Host } from "@/schema/events";
import type { ItemSource, PanelConfig } from "@/schema/keyboardConfig";

import type { Environment } from "../environment";
import type { FieldTarget } from "../fieldTarget";
import type { InputTarget } from "../inputTarget";
import type { Languages } from "../languages/languages";
import { computeLayout } from "../layout/layout";
import type { ComputedLayout, GridItem, PanelState } from "../layout/types";
import type { Output } from "../output";
import { Search } from "../search/search";
import {
  listClipItems,
  listEmojiItems,
  listMacroItems,
  listRecentEmojiItems,
} from "./gridItems";

const getDefaultPanel = (host: Host): Panel =>
  host.fieldKind === "number" || host.fieldKind === "pin"
    ? "numbers"
    : "letters";

/** The panel that is shown, and its computed layout. */
export class Panels {
  private panel: PanelState;
  /** The panel that the others close to. */
  private basePanel: Panel;
  /** Null when it must be computed again. */
  private layout: ComputedLayout | null = null;
  /** Null unless the panel has a query. */
  private search: Search | null = null;

  constructor(
    private readonly environment: Environment,
    private readonly output: Output,
    private readonly fieldTarget: FieldTarget,
    private readonly languages: Languages,
    private remaps: KeyRemap[],
  ) {
    this.basePanel = getDefaultPanel(environment.host);
    this.panel = this.createPanel(this.basePanel);
  }

  getConfig(): PanelConfig {
    return this.panel.config;
  }

  /** Returns what the keys type into. */
  getInputTarget(): InputTarget {
    return this.search ?? this.fieldTarget;
  }

  getLayout(): ComputedLayout {
    const { environment, panel, remaps } = this;
    this.layout ??= computeLayout({
      environment,
      panel,
      lettersPanel: this.loadConfig("letters"),
      stateFlags: this.listStateFlags(),
      query: this.search?.getQuery() ?? "",
      remaps,
    });
    return this.layout;
  }

  /** Shows the effect that input had on the query, the selection or the stops. */
  followInputTarget(): void {
    const { fieldTarget, search } = this;
    const { flags, query } = this.getLayout();
    if (search !== null && search.getQuery() !== query) this.showCategory(0);
    if (
      flags.has("nextStop") !== fieldTarget.hasNextStop() ||
      flags.has("selecting") !== fieldTarget.isSelecting()
    )
      this.layout = null;
  }

  /** Lists the grid's items again, after one has changed, and keeps the page. */
  reloadItems(): void {
    const { page } = this.getLayout();
    this.search?.reloadClips();
    this.showCategory(this.panel.category);
    this.panel.page = page;
  }

  setRemaps(remaps: KeyRemap[]): void {
    this.remaps = remaps;
    this.layout = null;
  }

  /** Call it after the host or a setting has changed. */
  refreshPanel(): void {
    const config = this.loadConfig(this.panel.config.name);
    this.setPanel({ ...this.panel, config });
  }

  showPanel(name: Panel): void {
    this.setPanel(this.createPanel(name));
    const { isBase, hasQuery, grid } = this.panel.config;
    this.search = hasQuery
      ? new Search(this.environment, this.output, this.fieldTarget.listMacros())
      : null;
    this.languages.setSearching(hasQuery);
    if (isBase) this.basePanel = name;
    for (const category of (grid?.categories ?? []).keys()) {
      this.showCategory(category);
      if (this.panel.items.length > 0) return;
    }
    this.panel.category = 0;
  }

  showDefaultPanel(): void {
    this.showPanel(getDefaultPanel(this.environment.host));
  }

  closePanel(): void {
    this.showPanel(this.basePanel);
  }

  togglePanel(name: Panel): void {
    this.showPanel(this.panel.config.name === name ? this.basePanel : name);
  }

  /** Does nothing if the panel's grid has no such category. */
  showCategory(category: number): void {
    const { config } = this.panel;
    const source = config.grid?.categories[category]?.source;
    if (source === undefined) return;
    this.setPanel({
      config,
      category,
      page: 0,
      items: this.listItems(source),
    });
  }

  /** Turns by `step` (1 or -1), continuing into the adjacent category. */
  turnPage(step: number): void {
    const layout = this.getLayout();
    const page = layout.page + step;
    if (page >= 0 && page < layout.pageCount)
      return this.setPanel({ ...this.panel, page });
    const category = this.panel.category + step;
    this.showCategory(category);
    // The layout clamps this to the category's last page.
    if (step < 0 && this.panel.category === category)
      this.panel.page = this.panel.items.length;
  }

  private listStateFlags(): string[] {
    const flags = [
      `category:${this.panel.category}`,
      `base:${getDefaultPanel(this.environment.host)}`,
    ];
    if (this.languages.isMultilingual()) flags.push("multilingual");
    if (this.fieldTarget.listMacros().length > 0) flags.push("macros");
    if (this.fieldTarget.hasNextStop()) flags.push("nextStop");
    if (this.fieldTarget.isSelecting()) flags.push("selecting");
    if (this.search?.getQuery() === "") flags.push("emptyQuery");
    return flags;
  }

  private listItems(source: ItemSource): GridItem[] {
    switch (source.type) {
      case "recentEmoji":
        return listRecentEmojiItems(this.environment);
      case "emoji":
        return listEmojiItems(this.environment, source.index);
      case "clips":
        return listClipItems(this.environment);
      case "macros":
        return listMacroItems(this.fieldTarget.listMacros());
      case "languages":
        return this.languages.listItems();
      case "search":
        return this.search?.listResults(this.getLayout().columnCount) ?? [];
    }
  }

  private loadConfig(name: Panel): PanelConfig {
    const { dependencies, settings } = this.environment;
    return dependencies.resources.loadPanel(name, settings.layout);
  }

  private createPanel(name: Panel): PanelState {
    return { config: this.loadConfig(name), category: 0, page: 0, items: [] };
  }

  private setPanel(panel: PanelState): void {
    this.panel = panel;
    this.layout = null;
  }
}
