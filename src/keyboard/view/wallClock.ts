import type { WallClock } from "../engine/macros/dateFormatting";

export const readWallClock = (): WallClock => {
  const date = new Date();
  return {
    epochMs: date.getTime(),
    utcOffsetMinutes: -date.getTimezoneOffset(),
  };
};
