import { type JsonObject, toCounter, toText } from "@/records/json";
import {
  formatTimestamp,
  readList,
  type StoredList,
  writeRecord,
} from "@/records/record";
import { isKeyOutput } from "@/records/remaps";
import { LIMITS } from "@/schema/limits";
import { RECORD_KEYS } from "@/schema/records";

import type { EngineDependencies } from "../environment";

interface RecentEmoji {
  emoji: string;
  count: number;
  /** The stored item, which a write passes on with its unknown fields. */
  fields: JsonObject;
}

/** The list is stored newest first, so its order is independent of the clock. */
export const readRecentEmoji = ({
  localStore,
  graphemes,
}: EngineDependencies): StoredList<RecentEmoji> =>
  readList(localStore, {
    key: RECORD_KEYS.recentEmoji,
    migrations: [],
    parseItem: (fields) => {
      const emoji = toText(fields.emoji);
      const count = toCounter(fields.count);
      if (count === null || !isKeyOutput(graphemes, emoji)) return null;
      return { emoji, count, fields };
    },
  });

export const addRecentEmoji = (
  dependencies: EngineDependencies,
  emoji: string,
  epochMs: number,
): void => {
  const { record, items } = readRecentEmoji(dependencies);
  const existing = items.find((item) => item.emoji === emoji);
  const added = {
    ...existing?.fields,
    emoji,
    lastUsed: formatTimestamp(epochMs),
    count: (existing?.count ?? 0) + 1,
  };
  const others = items
    .filter((item) => item.emoji !== emoji)
    .map((item) => item.fields);
  writeRecord(dependencies.localStore, record, {
    items: [added, ...others].slice(0, LIMITS.recentEmojiCount),
  });
};
