import { copyFileSync, mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import glyphMap from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json";

import { KEYBOARD_CONFIG } from "@/keyboard/config/keyboardConfig";
import emojiCatalog from "@/keyboard/config/emojiCatalog.json";

const ICON_FONT =
  "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf";

/** Maps each icon name in the keyboard config to its character in the icon font. */
const buildIconTable = (): Record<string, string> => {
  const codePoints: Record<string, number | undefined> = glyphMap;
  const names = KEYBOARD_CONFIG.rows
    .flatMap((row) => [
      ...row.slots.map((slot) => slot.key),
      row.grid?.pinnedItemKey,
    ])
    .flatMap((key) => key?.variants ?? [])
    .flatMap((variant) => [
      variant.font === "icon" ? variant.label : "",
      variant.hintIcon,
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
  const writeJson = (fileName: string, value: unknown): void =>
    writeFileSync(join(outputDirectory, fileName), JSON.stringify(value));
  mkdirSync(outputDirectory, { recursive: true });
  writeJson("blueprint.json", KEYBOARD_CONFIG);
  writeJson("emoji.json", emojiCatalog);
  writeJson("icons.json", buildIconTable());
  copyFileSync(require.resolve(ICON_FONT), join(outputDirectory, "icons.ttf"));
};
