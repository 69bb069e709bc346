import type { Integer } from "@/schema/primitives";
import {
  defineBoolean,
  defineChoice,
  defineIdList,
  defineRange,
} from "@/schema/settingDefinitions";

// One of each construct that the generator supports.

export const SETTING_DEFINITIONS = {
  sound: defineBoolean(false),
  size: defineRange({ min: 1, max: 9, step: 2 }, 5),
  position: defineChoice(["full", "left"], "full"),
  languages: defineIdList({ maxCount: 3 }, ["en"]),
};

export type Settings = {
  [
    Name in keyof typeof SETTING_DEFINITIONS
  ]: (typeof SETTING_DEFINITIONS)[Name]["defaultValue"];
};

export const DEFAULT_SETTINGS: Settings = {
  sound: false,
  size: 5,
  position: "full",
  languages: ["en"],
};

export type Mode = "none" | "default" | "two-spaces";

/** @resource */
export interface TreeNode {
  /** Null at the root. */
  parent: TreeNode | null;
  mode: Mode | null;
  weights: Record<Mode, number[]>;
  flags: Partial<Record<`rows:${number}` | "raw", boolean>>;
}

export type Edit =
  | { type: "list"; items: string[] }
  | { type: "return" | "repeat"; in: Integer };

export interface Notice {
  type: "notice";
  text: string;
}

export type Effect =
  | Edit
  | Notice
  /** Shares its name with a type. */
  | { type: "treeNode"; node: TreeNode }
  | { type: "dismiss" };

export type EngineEvent = Effect & { time: number };

export interface Drawing {
  event: EngineEvent;
}

export const SIZES = { rowCount: 4 as Integer, width: 40, inset: { x: 0.5 } };

export const COUNTS = { steps: [1, 2] } satisfies Record<string, Integer[]>;

export const SAMPLE_EFFECTS: Effect[] = [
  { type: "notice", text: '"$|$"\\\n\u200de\u0301😀' },
  { type: "return", in: 1 },
  { type: "dismiss" },
];
