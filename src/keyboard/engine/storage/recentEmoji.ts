import { clamp, LIMITS } from "@/records/limits";
import {
  formatTimestamp,
  isFiniteNumber,
  readList,
  RECORD_KEYS,
  type StoredList,
  toText,
  writeRecord,
} from "@/records/record";
import { isValidKeyOutput } from "@/records/remaps";

import type { EngineDependencies } from "../environment";

interface RecentEmoji {
  emoji: string;
  lastUsed: string;
  count: number;
}

/** The list is stored newest first, so its order is independent of the clock. */
export const readRecentEmoji = ({
  localStore,
  graphemes,
}: EngineDependencies): StoredList<RecentEmoji> =>
  readList(localStore, RECORD_KEYS.recentEmoji, (fields) => {
    const emoji = toText(fields.emoji);
    if (!isValidKeyOutput(graphemes, emoji) || !isFiniteNumber(fields.count))
      return null;
    const count = Math.floor(clamp(fields.count, 0, LIMITS.counter));
    return { emoji, lastUsed: toText(fields.lastUsed), count };
  });

export const addRecentEmoji = (
  dependencies: EngineDependencies,
  emoji: string,
  epochMs: number,
): void => {
  const { record, items } = readRecentEmoji(dependencies);
  const count = (items.find((item) => item.emoji === emoji)?.count ?? 0) + 1;
  const added: RecentEmoji = {
    emoji,
    lastUsed: formatTimestamp(epochMs),
    count,
  };
  const others = items.filter((item) => item.emoji !== emoji);
  writeRecord(dependencies.localStore, record, {
    items: [added, ...others].slice(0, LIMITS.recentEmojiCount),
  });
};
