import { useEffect } from "react";

import { useSettings } from "@/common/hooks/useSettings";
import { useServices } from "@/context/ServicesContext";
import { removeExpiredClips } from "@/records/clipExpiry";

const CHECK_INTERVAL_MS = 60_000;

/** Removes expired clips on mount, when `clipExpiry` changes, and periodically. */
export const useClipExpiry = (): void => {
  const { store } = useServices();
  const { clipExpiry } = useSettings().settings;
  useEffect(() => {
    if (clipExpiry === "never") return;
    const expireClips = (): void => {
      removeExpiredClips(store, Date.now());
    };
    expireClips();
    const intervalId = setInterval(expireClips, CHECK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [clipExpiry, store]);
};
