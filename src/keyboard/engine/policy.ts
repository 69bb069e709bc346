import type { Host } from "@/schema/events";
import type { Settings } from "@/schema/settings";
import type { SharedStore } from "@/services/sharedStore";

import type { EngineDependencies } from "./environment";

// What Full Access, the field's kind and the settings permit.

/** Returns null when the keyboard must not touch the shared store. */
export const getSharedStore = (
  dependencies: EngineDependencies,
  host: Host,
): SharedStore | null =>
  host.hasFullAccess || !host.gatesSharedStore
    ? dependencies.sharedStore
    : null;

export const isPassword = (host: Host): boolean =>
  host.fieldKind === "password" || host.fieldKind === "pin";

export const isTerminal = (host: Host): boolean =>
  host.fieldKind === "terminal" && host.acceptsKeyEvents;

/** Returns whether a lone line break performs the field's action, such as Send. */
export const sendsOnLineBreak = (host: Host): boolean =>
  host.lineBreakHandling === "returnKey" && host.returnAction !== "newline";

export const recordsHistory = (host: Host): boolean =>
  !isPassword(host) && !isTerminal(host);

export const recordsUsage = (host: Host): boolean =>
  host.allowsLearning && !isPassword(host);

export const showsClips = (host: Host): boolean =>
  host.hasFullAccess && !host.isLocked && !isPassword(host);

export const recordsClips = (host: Host): boolean =>
  showsClips(host) && recordsUsage(host);

export const expandsMacros = (host: Host, settings: Settings): boolean =>
  !settings.raw && host.allowsRewrites && !host.isLocked && !isPassword(host);

export const usesLetterPairs = (host: Host, settings: Settings): boolean =>
  settings.letterPairs && !settings.raw && host.fieldKind === "text";

const isProse = (host: Host, settings: Settings): boolean =>
  !settings.raw &&
  host.allowsRewrites &&
  host.fieldKind === "text" &&
  settings.layout !== "coding";

export const usesDoubleSpace = (host: Host, settings: Settings): boolean =>
  settings.doubleSpace && isProse(host, settings);

export const usesAutoCapitals = (host: Host, settings: Settings): boolean =>
  settings.autoCapitals && isProse(host, settings);
