import { writeFileSync } from "node:fs";

import { buildEmojiCatalog } from "./emojiCatalog";

const lines = buildEmojiCatalog().map((category) => JSON.stringify(category));
writeFileSync(
  "src/keyboard/config/emojiCatalog.json",
  `[\n${lines.join(",\n")}\n]\n`,
);
