import { computeChecksum } from "@/records/macros";
import { compileMacro } from "@/records/macroTemplate";
import { CURSOR_MARK } from "@/schema/records";

import type { Random } from "./random";
import { createText } from "./texts";

export const TRIGGERS =
  "sig ;sig Sig a a.b @@ 1 q é e\u0301 😀 iş да σα אב".split(" ");

const DATE_SYMBOLS =
  "yyyy yy y M MM MMM MMMM LLLL w ww d dd EEE EEEE H HH h hh a m mm s ss Z xxx 'at'".split(
    " ",
  );
const DATE_OFFSETS = [
  ..."+1d -1d +1M -11M +1y+1M -90y +99y +3w +25h -1s".split(" "),
  "",
];

const createDateVariable = (random: Random) => {
  const pattern = random
    .createList(5, () => random.pickItem(DATE_SYMBOLS))
    .join(" ");
  const name = random.pickItem(["date", "time"]);
  const offset = random.pickItem(DATE_OFFSETS);
  return `{{${name}${offset}${pattern === "" ? "" : `:${pattern}`}}}`;
};

const createExpansionPart = (random: Random) =>
  random.pickWeighted([
    [createText(random, 3), 8],
    [CURSOR_MARK, 4],
    [createDateVariable(random), 3],
    ["{{clipboard}}", 1],
    ["\n", 1],
    ["{{'{{'}}", 0.3],
    ["{{unknown}}", 0.2],
  ]);

/** The template may be stale, or truncated under a matching checksum. */
const createTemplateFields = (random: Random, expansion: string) => {
  const fields = compileMacro({ expansion, variables: random.getBoolean() });
  if (random.getBoolean(0.9)) return fields;
  const template = fields.template.slice(0, random.pickItem([0, 12, -1]));
  return {
    ...fields,
    ...random.pickItem([
      { expansion: createText(random, 2) },
      { template },
      { template: '{"markup":[{"start":"1","part":{"type":"unknown"}}]}' },
      { template, checksum: computeChecksum(expansion + template) },
    ]),
  };
};

export const createMacro = (random: Random, index: number) => ({
  id: `macro-${index}`,
  trigger: random.pickItem(TRIGGERS),
  enabled: random.getBoolean(0.9),
  immediate: random.getBoolean(0.2),
  propagateCase: random.getBoolean(0.4),
  ...createTemplateFields(
    random,
    random.createList(6, () => createExpansionPart(random)).join(""),
  ),
});
