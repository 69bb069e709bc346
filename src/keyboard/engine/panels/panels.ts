import { DEFAULT_LANGUAGE_ID } from "@/keyboard/config/parameters/languages";
import type { KeyRemap } from "@/schema/records";
import type { Panel } from "@/schema/commands";
import type { Host } from "@/schema/events";
import type { PanelConfig } from "@/schema/keyboardConfig";

import type { Environment } from "../environment";
import { computeLayout } from "../layout/layout";
import type { ComputedLayout, PanelState } from "../layout/types";
import { listGridItems } from "./gridItems";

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

  constructor(
    private readonly environment: Environment,
    private remaps: KeyRemap[],
  ) {
    this.basePanel = getDefaultPanel(environment.host);
    this.panel = this.createPanel(this.basePanel);
  }

  getConfig(): PanelConfig {
    return this.panel.config;
  }

  getLayout(): ComputedLayout {
    const { environment, panel, remaps } = this;
    this.layout ??= computeLayout({
      environment,
      panel,
      lettersPanel: this.loadConfig("letters"),
      language:
        environment.dependencies.resources.loadLanguage(DEFAULT_LANGUAGE_ID),
      remaps,
    });
    return this.layout;
  }

  setRemaps(remaps: KeyRemap[]): void {
    this.remaps = remaps;
    this.layout = null;
  }

  /** Call it after the host or a setting has changed. */
  refreshPanel(): void {
    const config = this.loadConfig(this.panel.config.name);
    this.setPanel({ ...this.panel, config });
    if (config.restrictions.some((flag) => this.getLayout().flags.has(flag)))
      this.closePanel();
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
    const source = config.grid?.categories[category];
    if (source === undefined) return;
    this.setPanel({
      config,
      category,
      page: 0,
      items: listGridItems(this.environment, source),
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

  private showPanel(name: Panel): void {
    this.setPanel(this.createPanel(name));
    const { isBase, grid } = this.panel.config;
    if (isBase) this.basePanel = name;
    for (const category of (grid?.categories ?? []).keys()) {
      this.showCategory(category);
      if (this.panel.items.length > 0) return;
    }
  }
}
