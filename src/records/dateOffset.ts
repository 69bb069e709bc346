import type { DateOffset } from "@/schema/template";

import { TemplateError } from "./templateError";

export const NO_OFFSET: DateOffset = { months: 0, days: 0, seconds: 0 };

/** For each field, the largest unit comes first. */
const UNITS: { name: string; field: keyof DateOffset; size: number }[] = [
  { name: "y", field: "months", size: 12 },
  { name: "M", field: "months", size: 1 },
  { name: "w", field: "days", size: 7 },
  { name: "d", field: "days", size: 1 },
  { name: "h", field: "seconds", size: 3_600 },
  { name: "m", field: "seconds", size: 60 },
  { name: "s", field: "seconds", size: 1 },
];

/** 100 years, or less where that would overflow a 32-bit integer. */
const MAX_OFFSET: DateOffset = { months: 1_200, days: 36_525, seconds: 1e9 };

const TERM_PATTERN = /([+-])\s*(\d+)\s*([A-Za-z]+)/g;

/** Parses terms such as "+1d-2h". Throws a TemplateError for invalid ones. */
export const parseDateOffset = (source: string): DateOffset => {
  if (source.replace(TERM_PATTERN, "").trim() !== "") {
    throw new TemplateError(
      `"${source.trim()}" isn't an offset. Write a sign, a whole number and a unit, as in {{date+1d}}, and put a colon before a pattern.`,
    );
  }
  const offset = { ...NO_OFFSET };
  for (const [term, sign, digits, unitName] of source.matchAll(TERM_PATTERN)) {
    const unit = UNITS.find(({ name }) => name === unitName);
    if (unit === undefined) {
      throw new TemplateError(
        `"${unitName}" isn't a unit. Use y, M (months), w, d, h, m (minutes) or s.`,
      );
    }
    offset[unit.field] += Number(sign + digits) * unit.size;
    if (Math.abs(offset[unit.field]) > MAX_OFFSET[unit.field]) {
      throw new TemplateError(`The offset ${term} is too large.`);
    }
  }
  return offset;
};

/** Writes each field in the largest unit that divides it. */
export const formatDateOffset = (offset: DateOffset): string => {
  const remaining = { ...offset };
  let source = "";
  for (const { name, field, size } of UNITS) {
    const count = remaining[field] / size;
    if (count === 0 || !Number.isInteger(count)) continue;
    source += `${count > 0 ? "+" : ""}${count}${name}`;
    remaining[field] = 0;
  }
  return source;
};
