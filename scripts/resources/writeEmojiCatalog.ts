import { writeFileSync } from "node:fs";

import { buildEmojiCatalog, buildKeywordRows } from "./emojiCatalog";

/** Writes a JSON array with one element per line. */
const writeArray = (fileName: string, elements: unknown[]): void => {
  const lines = elements.map((element) => JSON.stringify(element));
  writeFileSync(
    `src/keyboard/config/${fileName}`,
    `[\n${lines.join(",\n")}\n]\n`,
  );
};

writeArray("emojiCatalog.json", buildEmojiCatalog());
writeArray("emojiKeywords.json", buildKeywordRows());
