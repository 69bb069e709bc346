import type { Condition, Flag } from "@/schema/keyboardConfig";
import { LIMITS } from "@/records/limits";

import { isPassword, isTerminal } from "../policy";
import type { KeyboardState } from "../state";

/** Returns the flags that affect the layout; modifiers affect only variants. */
export const getLayoutFlags = ({
  environment: { host, settings },
  panel,
}: KeyboardState): Set<Flag> => {
  const flags = new Set<Flag>([
    `layout:${settings.layout}`,
    `rows:${settings.rowMode}`,
    `panel:${panel.name}`,
    `category:${panel.category}`,
    `globe:${host.globe}`,
    `return:${host.returnAction}`,
  ]);
  if (settings.raw) flags.add("raw");
  if (settings.heightPct === LIMITS.heightPct.min) flags.add("minHeight");
  if (settings.heightPct === LIMITS.heightPct.max) flags.add("maxHeight");
  if (panel.items.length === 0) flags.add("emptyGrid");
  if (host.acceptsKeyEvents) flags.add("keyEvents");
  if (!host.hasFullAccess) flags.add("noFullAccess");
  if (host.isLocked) flags.add("deviceLocked");
  if (isPassword(host)) flags.add("password");
  if (isTerminal(host)) flags.add("terminal");
  return flags;
};

export const matchesCondition = (
  flags: Set<Flag>,
  condition: Condition,
): boolean =>
  (Object.keys(condition) as Flag[]).every(
    (flag) => flags.has(flag) === condition[flag],
  );
