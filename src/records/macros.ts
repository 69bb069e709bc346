import { CURSOR_MARK, type Macro, RECORD_KEYS } from "@/schema/records";
import type { SharedStore } from "@/services/sharedStore";

import { containsWhitespace } from "./characters";
import { type JsonObject, toText } from "./json";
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

export interface ExpansionParts {
  beforeCursor: string;
  afterCursor: string;
}

/** Splits `text` at its first cursor mark, or at its end if it has none. */
export const splitAtCursorMark = (text: string): ExpansionParts => {
  const index = text.indexOf(CURSOR_MARK);
  if (index < 0) return { beforeCursor: text, afterCursor: "" };
  return {
    beforeCursor: text.slice(0, index),
    afterCursor: text.slice(index + CURSOR_MARK.length),
  };
};
