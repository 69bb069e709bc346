import { MAX_COUNTER } from "@/schema/limits";

import { clamp } from "./numbers";

export type JsonObject = Record<string, unknown>;

export const isJsonObject = (value: unknown): value is JsonObject =>
  typeof value === "object" && value !== null && !Array.isArray(value);

export const isFiniteNumber = (value: unknown): value is number =>
  Number.isFinite(value);

export const toJsonObject = (value: unknown): JsonObject =>
  isJsonObject(value) ? value : {};

export const toText = (value: unknown): string =>
  typeof value === "string" ? value : "";

/** Returns null if `value` is not a number. */
export const toCounter = (value: unknown): number | null =>
  isFiniteNumber(value) ? Math.floor(clamp(value, 0, MAX_COUNTER)) : null;

/** Returns undefined if `source` is not valid JSON. */
export const parseJson = (source: string): unknown => {
  try {
    return JSON.parse(source);
  } catch {
    return undefined;
  }
};
