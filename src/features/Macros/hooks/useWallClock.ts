import { useEffect, useState } from "react";

import type { WallClock } from "@/keyboard/engine/macros/dateFormatting";
import { readWallClock } from "@/keyboard/view/wallClock";

const REFRESH_INTERVAL_MS = 10_000;

export const useWallClock = (): WallClock => {
  const [clock, setClock] = useState(readWallClock);
  useEffect(() => {
    const timer = setInterval(
      () => setClock(readWallClock()),
      REFRESH_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);
  return clock;
};
