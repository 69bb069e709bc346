import type { Condition } from "@/schema/keyboardConfig";

import type { Environment } from "../environment";
import { isPassword, isTerminal } from "../policy";
import { isPhoneInLandscape } from "./sizing";

/** Returns the flags that affect the layout; modifiers affect only variants. */
export const getLayoutFlags = (
  { host, settings }: Pick<Environment, "host" | "settings">,
  stateFlags: string[],
): Set<string> => {
  const flags = new Set([
    `rows:${settings.rowMode}`,
    ...stateFlags,
    `position:${settings.position}`,
    `comment:${settings.commentStyle}`,
    `field:${host.fieldKind}`,
    `globe:${host.globe}`,
    `return:${host.returnAction}`,
  ]);
  if (settings.raw) flags.add("raw");
  if (settings.wideSpacebar) flags.add("wideSpacebar");
  if (isPhoneInLandscape(host) && flags.has("rows:6") && !isTerminal(host))
    flags.add("mergedToolbar");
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
