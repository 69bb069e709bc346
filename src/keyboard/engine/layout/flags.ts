import { SETTING_DEFINITIONS } from "@/schema/settings";
import type { Condition } from "@/schema/keyboardConfig";

import type { Environment } from "../environment";
import { isPassword, isTerminal } from "../policy";

/** Returns the flags that affect the layout; modifiers affect only variants. */
export const getLayoutFlags = (
  { host, settings }: Environment,
  category: number,
): Set<string> => {
  const flags = new Set([
    `rows:${settings.rowMode}`,
    `category:${category}`,
    `globe:${host.globe}`,
    `return:${host.returnAction}`,
  ]);
  if (settings.raw) flags.add("raw");
  if (settings.heightPct === SETTING_DEFINITIONS.heightPct.min)
    flags.add("minHeight");
  if (settings.heightPct === SETTING_DEFINITIONS.heightPct.max)
    flags.add("maxHeight");
  if (host.acceptsKeyEvents) flags.add("keyEvents");
  if (!host.hasFullAccess) flags.add("noFullAccess");
  if (host.isLocked) flags.add("deviceLocked");
  if (isPassword(host)) flags.add("password");
  if (isTerminal(host)) flags.add("terminal");
  return flags;
};

export const matchesCondition = (
  flags: Set<string>,
  condition: Condition,
): boolean =>
  Object.keys(condition).every((flag) => flags.has(flag) === condition[flag]);
