import { copyFileSync, mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import glyphMap from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json";

import { compilePanel, PANEL_NAMES } from "@/keyboard/config/compilePanel";
import { loadEmojiKeywords, loadSkinTones } from "@/keyboard/config/emoji";
import emojiCatalog from "@/keyboard/config/emojiCatalog.json";
import {
  compileLanguage,
  LANGUAGE_IDS,
} from "@/keyboard/config/languages/compileLanguage";
import { compileTapModel, TAP_MODEL_IDS } from "@/keyboard/config/tapModels";
import type { PanelConfig } from "@/schema/keyboardConfig";
import { LAYOUTS } from "@/schema/settings";

const ICON_FONT =
  "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf";

/** Maps each icon name in `panels` to its character in the icon font. */
const buildIconTable = (panels: PanelConfig[]): Record<string, string> => {
  const codePoints: Record<string, number | undefined> = glyphMap;
  const names = panels
    .flatMap((panel) => [
      ...Object.values(panel.functionKeys),
      ...(panel.grid?.itemKeys ?? []).map(({ definition }) => definition),
    ])
    .flatMap(({ variants, swipes }) => [
      ...variants
        .filter(({ font }) => font === "icon")
        .map(({ label }) => label),
      ...[...variants, ...swipes].map(({ hintIcon }) => hintIcon),
    ])
    .filter((name) => name !== "");
  return Object.fromEntries(
    names.map((name) => {
      const codePoint = codePoints[name];
      if (codePoint === undefined)
        throw new Error(`The icon font has no icon "${name}"`);
      return [name, String.fromCodePoint(codePoint)];
    }),
  );
};

/** Writes the data files that the Swift and Kotlin keyboards read. */
export const writeNativeResources = (outputDirectory: string): void => {
  const writeJson = (name: string, value: unknown): void =>
    writeFileSync(join(outputDirectory, `${name}.json`), JSON.stringify(value));
  mkdirSync(outputDirectory, { recursive: true });

  const panels: PanelConfig[] = [];
  for (const name of PANEL_NAMES) {
    for (const layout of LAYOUTS) {
      const panel = compilePanel(name, layout);
      panels.push(panel);
      writeJson(`panel-${name}-${layout}`, panel);
    }
  }
  for (const id of LANGUAGE_IDS)
    writeJson(`language-${id}`, compileLanguage(id));
  for (const id of TAP_MODEL_IDS) writeJson(`taps-${id}`, compileTapModel(id));
  writeJson("emoji", emojiCatalog);
  writeJson("emoji-keywords", loadEmojiKeywords());
  writeJson("skin-tones", loadSkinTones());
  writeJson("icons", buildIconTable(panels));
  copyFileSync(require.resolve(ICON_FONT), join(outputDirectory, "icons.ttf"));
};
