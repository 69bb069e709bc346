import { CURSOR_MARK, type Macro, RECORD_KEYS } from "@/schema/records";
import {
  type StoredTemplate,
  TEMPLATE_CHECKSUM,
  type TemplateMarkup,
  type TemplatePart,
} from "@/schema/template";
import type { SharedStore } from "@/services/sharedStore";

import { containsWhitespace } from "./characters";
import { type JsonObject, parseJson, toCounter, toText } from "./json";
import { type ListFormat, readList, type StoredList } from "./record";

export { CURSOR_MARK };

const parseMacro = (fields: JsonObject): Macro | null => {
  const id = toText(fields.id);
  const trigger = toText(fields.trigger);
  const expansion = toText(fields.expansion);
  const { enabled } = fields;
  if (id === "" || trigger === "" || expansion === "") return null;
  if (containsWhitespace(trigger) || typeof enabled !== "boolean") return null;
  return {
    id,
    trigger,
    expansion,
    enabled,
    immediate: fields.immediate === true,
    propagateCase: fields.propagateCase === true,
    variables: fields.variables === true,
    template: toText(fields.template),
    checksum: toCounter(fields.checksum) ?? 0,
    createdAt: toText(fields.createdAt),
    updatedAt: toText(fields.updatedAt),
  };
};

export const MACRO_FORMAT: ListFormat<Macro> = {
  key: RECORD_KEYS.macros,
  migrations: [],
  parseItem: parseMacro,
};

export const readMacros = (store: SharedStore): StoredList<Macro> =>
  readList(store, MACRO_FORMAT);

export const computeChecksum = (text: string): number => {
  const { seed, multiplier, modulus } = TEMPLATE_CHECKSUM;
  let checksum = seed;
  for (let index = 0; index < text.length; index += 1)
    checksum = (checksum * multiplier + text.charCodeAt(index)) % modulus;
  return checksum;
};

/** Returns the parts of `markup`, with the text of `expansion` around them. */
export const applyMarkup = (
  expansion: string,
  markup: TemplateMarkup[],
): TemplatePart[] => {
  const parts: TemplatePart[] = [];
  let textStart = 0;
  for (const { start, end, part } of markup) {
    parts.push({ type: "text", text: expansion.slice(textStart, start) }, part);
    textStart = end;
  }
  parts.push({ type: "text", text: expansion.slice(textStart) });
  return parts;
};

/** Returns null if the macro's template is missing, corrupt or stale. */
export const readMacroParts = ({
  expansion,
  variables,
  template,
  checksum,
}: Pick<Macro, "expansion" | "variables" | "template" | "checksum">):
  TemplatePart[] | null => {
  if (!variables) {
    const start = expansion.indexOf(CURSOR_MARK);
    const end = start + CURSOR_MARK.length;
    return applyMarkup(
      expansion,
      start < 0 ? [] : [{ start, end, part: { type: "stop" } }],
    );
  }
  // A matching checksum shows that `compileMacro` wrote both, in this format.
  if (checksum !== computeChecksum(expansion + template)) return null;
  const stored = parseJson(template) as StoredTemplate | undefined;
  return stored === undefined ? null : applyMarkup(expansion, stored.markup);
};
