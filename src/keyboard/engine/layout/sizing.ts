import { METRICS } from "@/keyboard/config/parameters/metrics";
import { clamp } from "@/records/numbers";
import type { Host } from "@/schema/events";
import type { Settings } from "@/schema/settings";

export interface Sizing {
  height: number;
  /** The size of a row at 100%, relative to a phone in portrait. */
  deviceScale: number;
  /** The height in effect: less than the setting if the screen limits it. */
  heightPct: number;
  isLimitedByScreen: boolean;
}

export const isPhoneInLandscape = (host: Host): boolean =>
  host.isLandscape && host.screenHeight < METRICS.minTabletSide;

export const getHeightSetting = (host: Host, settings: Settings): number =>
  isPhoneInLandscape(host) ? settings.landscapeHeightPct : settings.heightPct;

const getDeviceScale = (host: Host): number => {
  if (isPhoneInLandscape(host)) return METRICS.landscapeScale;
  // A tablet's floating keyboard is as narrow as a phone's.
  if (host.width < METRICS.minTabletSide) return 1;
  return clamp(
    host.width / METRICS.tabletReferenceWidth,
    METRICS.minTabletScale,
    METRICS.maxTabletScale,
  );
};

/** `baseHeight` is the height on a phone in portrait at 100%. */
export const computeSizing = (
  host: Host,
  settings: Settings,
  baseHeight: number,
): Sizing => {
  const deviceScale = getDeviceScale(host);
  const heightPct = getHeightSetting(host, settings);
  const height = ((baseHeight * heightPct) / 100) * deviceScale;
  const maxHeight =
    host.screenHeight *
    (host.isLandscape
      ? METRICS.maxLandscapeScreenShare
      : METRICS.maxPortraitScreenShare);
  if (height < maxHeight)
    return { height, deviceScale, heightPct, isLimitedByScreen: false };
  return {
    height: maxHeight,
    deviceScale,
    heightPct: Math.floor((heightPct * maxHeight) / height),
    isLimitedByScreen: true,
  };
};
