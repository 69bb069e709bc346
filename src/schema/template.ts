import type { Integer } from "./primitives";

/** Added to the local time in this order. Adding months clamps the day. */
export interface DateOffset {
  months: Integer;
  days: Integer;
  seconds: Integer;
}

export type DateNumberField =
  | "year"
  | "yearOfCentury"
  | "month"
  | "isoWeek"
  | "day"
  | "hour24"
  | "hour12"
  | "minute"
  | "second";

/** Each is a list of names in the active language. */
export type DateNameField =
  | "shortMonth"
  | "month"
  | "standaloneMonth"
  | "shortWeekday"
  | "weekday"
  | "dayPeriod";

export type DateToken =
  | { type: "literal"; text: string }
  | { type: "number"; field: DateNumberField; minDigits: Integer }
  | { type: "name"; field: DateNameField }
  /** A sign, two digits of hours, `separator` and two digits of minutes. */
  | { type: "utcOffset"; separator: string };

export type TemplatePart =
  | { type: "text"; text: string }
  | { type: "stop" }
  | { type: "clipboard" }
  | { type: "date"; offset: DateOffset; tokens: DateToken[] };

/** The UTF-16 range of an expansion that `part` replaces. */
export interface TemplateMarkup {
  start: Integer;
  end: Integer;
  part: TemplatePart;
}

/**
 * The content of `Macro.template`. The text between the markup stays in the
 * expansion, so it is stored only once.
 * @resource
 */
export interface StoredTemplate {
  markup: TemplateMarkup[];
}

/** No intermediate value exceeds 31 bits. */
export const TEMPLATE_CHECKSUM = {
  /** Increase it when `StoredTemplate` changes, so that templates are rebuilt. */
  seed: 1,
  multiplier: 31,
  modulus: 67_108_859,
} satisfies Record<string, Integer>;
