// Transitional re-exports.
export { LIMITS } from "@/schema/limits";
export type { RangeSetting as NumberRange } from "@/schema/settingDefinitions";
export { clamp } from "./numbers";
