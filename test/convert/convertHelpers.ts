import { readFileSync } from "node:fs";
import { join } from "node:path";

import { convertText } from "../../scripts/convert/convertText";

export { convertText };

/** Drops a byte-order mark, as the command does. */
export const readSample = (name: string) =>
  new TextDecoder().decode(readFileSync(join(__dirname, "samples", name)));

/** Returns the converted expansions by trigger. */
export const convertToExpansions = (text: string) =>
  Object.fromEntries(
    convertText(text).macros.map(({ trigger, expansion }) => [
      trigger,
      expansion,
    ]),
  );
