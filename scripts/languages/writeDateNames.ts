import { writeFileSync } from "node:fs";
import { join } from "node:path";

import { format } from "prettier";

import { LANGUAGE_CATALOG } from "@/keyboard/config/languages/catalog";
import type { CalendarNames, DateNames } from "@/schema/language";

import { PROJECT_ROOT } from "../native/tools";

// The names come from the CLDR data in Node. They are committed because Hermes
// has only a part of Intl, and the three engines must agree.

const OUTPUT_PATH = join(
  PROJECT_ROOT,
  "src/keyboard/config/languages/dateNames.json",
);

/** 2023 began on a Sunday. */
const SAMPLE_TIMES = {
  month: Array.from({ length: 12 }, (_, index) => Date.UTC(2023, index)),
  weekday: Array.from({ length: 7 }, (_, index) =>
    Date.UTC(2023, 0, 1 + index),
  ),
  dayPeriod: [9, 21].map((hour) => Date.UTC(2023, 0, 1, hour)),
};

/** Returns null if the pattern for `options` has a number in place of `field`. */
const findNames = (
  tag: string,
  field: keyof typeof SAMPLE_TIMES,
  options: Intl.DateTimeFormatOptions,
): string[] | null => {
  const formatter = new Intl.DateTimeFormat(tag, {
    ...options,
    calendar: "gregory",
    timeZone: "UTC",
  });
  const names = SAMPLE_TIMES[field].map(
    (time) =>
      formatter.formatToParts(time).find(({ type }) => type === field)?.value ??
      "",
  );
  return names.every((name) => /\p{L}/u.test(name)) ? names : null;
};

const readCalendarNames = (
  tag: string,
  field: "month" | "weekday",
): CalendarNames => {
  const date = { year: "numeric", month: "long", day: "numeric" } as const;
  const long = findNames(tag, field, { ...date, [field]: "long" });
  const alone = findNames(tag, field, { [field]: "long" });
  // A Greek month is in the genitive even alone, but not beside a year.
  const standaloneLong =
    field === "month" && alone?.[0] === long?.[0]
      ? findNames(tag, field, { year: "numeric", month: "long" })
      : alone;
  if (long === null || standaloneLong === null)
    throw new Error(`Intl has no ${field} names for the tag "${tag}"`);
  const short = findNames(tag, field, { ...date, [field]: "short" });
  const standaloneShort = findNames(tag, field, { [field]: "short" });
  return {
    long,
    short: short ?? standaloneShort ?? long,
    standaloneLong,
    standaloneShort: standaloneShort ?? standaloneLong,
  };
};

const readDateNames = (tag: string): DateNames => {
  const dayPeriods = findNames(tag, "dayPeriod", {
    hour: "numeric",
    hour12: true,
  });
  if (dayPeriods === null)
    throw new Error(`Intl has no dayPeriod names for the tag "${tag}"`);
  return {
    months: readCalendarNames(tag, "month"),
    weekdays: readCalendarNames(tag, "weekday"),
    dayPeriods,
  };
};

const writeDateNames = async (): Promise<void> => {
  const names = Object.fromEntries(
    LANGUAGE_CATALOG.map(({ tag }) => [tag, readDateNames(tag)]),
  );
  writeFileSync(
    OUTPUT_PATH,
    await format(JSON.stringify(names), { filepath: OUTPUT_PATH }),
  );
};

void writeDateNames();
