import type { Integer } from "./primitives";

// The kinds of setting. Each has a parser in src/records/settings.ts, and a
// native one that scripts/schema emits. This file itself is not translated.

export interface BooleanSetting {
  type: "boolean";
  defaultValue: boolean;
}

/** An integer. `step` is what a control adds; a stored value may lie between. */
export interface RangeSetting {
  type: "range";
  min: Integer;
  max: Integer;
  step: Integer;
  defaultValue: Integer;
}

export interface ChoiceSetting<Value extends string = string> {
  type: "choice";
  values: readonly Value[];
  defaultValue: Value;
}

/** Distinct, non-empty ids, in order. The reader skips ids that it lacks. */
export interface IdListSetting {
  type: "idList";
  maxCount: Integer;
  defaultValue: string[];
}

export type SettingDefinition =
  BooleanSetting | RangeSetting | ChoiceSetting | IdListSetting;

export const defineBoolean = (defaultValue: boolean): BooleanSetting => ({
  type: "boolean",
  defaultValue,
});

export const defineRange = (
  range: { min: number; max: number; step: number },
  defaultValue: number,
): RangeSetting => ({ type: "range", ...range, defaultValue });

export const defineChoice = <Value extends string>(
  values: readonly Value[],
  defaultValue: NoInfer<Value>,
): ChoiceSetting<Value> => ({ type: "choice", values, defaultValue });

export const defineIdList = (
  { maxCount }: { maxCount: number },
  defaultValue: string[],
): IdListSetting => ({ type: "idList", maxCount, defaultValue });
