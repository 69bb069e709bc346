import type { Integer } from "@/schema/primitives";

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
