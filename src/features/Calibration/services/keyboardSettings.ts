import type { Settings } from "@/schema/settings";

/** Drops the utility row and the Markdown strip. The letters do not move. */
export const removeToolRows = (settings: Settings): Settings => ({
  ...settings,
  layout: settings.layout === "markdown" ? "standard" : settings.layout,
  rowMode: 5,
});
