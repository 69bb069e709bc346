import { type Context, use } from "react";

/** Throws if no ancestor provides `context`. */
export const useRequiredContext = <Value>(
  context: Context<Value | null>,
  providerName: string,
): Value => {
  const value = use(context);
  if (value === null) throw new Error(`Missing ancestor: ${providerName}`);
  return value;
};
