import type { WallClock } from "@/keyboard/engine/macros/dateFormatting";

export type { WallClock };

/** Parses a time such as 2027-03-01T23:30:00-05:00. Returns null if it is invalid. */
export const parseWallClock = (isoTime: string): WallClock | null => {
  const localTime = /^(.+T.+)(?:Z|[+-]\d\d:\d\d)$/.exec(isoTime)?.[1];
  const epochMs = Date.parse(isoTime);
  if (localTime === undefined || Number.isNaN(epochMs)) return null;
  const utcOffsetMinutes = (Date.parse(`${localTime}Z`) - epochMs) / 60_000;
  return { epochMs, utcOffsetMinutes };
};
