import type {
  DateNameField,
  DateNumberField,
  DateToken,
} from "@/schema/template";

import { TemplateError } from "./templateError";

// A subset of the date patterns of Unicode Technical Standard #35.

const createNumber = (
  field: DateNumberField,
  minDigits: number,
): DateToken => ({
  type: "number",
  field,
  minDigits,
});

const createName = (field: DateNameField): DateToken => ({
  type: "name",
  field,
});

/** Where symbols are equivalent, `formatDatePattern` writes the first. */
const TOKENS_BY_SYMBOL: Record<string, DateToken> = {
  yyyy: createNumber("year", 4),
  yy: createNumber("yearOfCentury", 2),
  y: createNumber("year", 1),
  M: createNumber("month", 1),
  MM: createNumber("month", 2),
  MMM: createName("shortMonth"),
  MMMM: createName("month"),
  LLLL: createName("standaloneMonth"),
  w: createNumber("isoWeek", 1),
  ww: createNumber("isoWeek", 2),
  d: createNumber("day", 1),
  dd: createNumber("day", 2),
  EEE: createName("shortWeekday"),
  EEEE: createName("weekday"),
  E: createName("shortWeekday"),
  EE: createName("shortWeekday"),
  H: createNumber("hour24", 1),
  HH: createNumber("hour24", 2),
  h: createNumber("hour12", 1),
  hh: createNumber("hour12", 2),
  a: createName("dayPeriod"),
  m: createNumber("minute", 1),
  mm: createNumber("minute", 2),
  s: createNumber("second", 1),
  ss: createNumber("second", 2),
  Z: { type: "utcOffset", separator: "" },
  xxx: { type: "utcOffset", separator: ":" },
};

/** Symbols that other tools use, or that mean something else in Unicode. */
const SUGGESTIONS: Record<string, string> = {
  YYYY: "yyyy for the year",
  YY: "yy for the year",
  DD: "dd for the day",
  D: "d for the day",
  ddd: "EEE for the weekday",
  dddd: "EEEE for the weekday",
  mmm: "MMM for the month",
  mmmm: "MMMM for the month",
  A: "a for AM or PM",
  XXX: "xxx for the time zone",
};

/** An escaped apostrophe, quoted text, a run of one letter, or one other unit. */
const LEXEME_PATTERN = /''|'((?:[^']|'')+)'|([A-Za-z])\2*|[^]/g;

const describeUnknownSymbol = (symbol: string): string => {
  const validSymbols = Object.keys(TOKENS_BY_SYMBOL).filter(
    (candidate) => candidate[0] === symbol[0],
  );
  const suggestion = SUGGESTIONS[symbol] ?? validSymbols.join(" or ");
  return suggestion === ""
    ? `"${symbol}" means nothing in a date pattern. Put words in single quotes, as in 'at'.`
    : `"${symbol}" doesn't work in a date pattern. Use ${suggestion}.`;
};

/** Merges adjacent literals. Throws a TemplateError for an invalid pattern. */
export const parseDatePattern = (pattern: string): DateToken[] => {
  const tokens: DateToken[] = [];
  for (const match of pattern.matchAll(LEXEME_PATTERN)) {
    const [lexeme, quotedText, letter] = match;
    if (lexeme === "'") {
      throw new TemplateError(
        "A quote in a date pattern isn't closed. Write an apostrophe as ''.",
      );
    }
    if (letter === undefined) {
      const text = (quotedText ?? lexeme).replaceAll("''", "'");
      const previous = tokens[tokens.length - 1];
      if (previous?.type === "literal") previous.text += text;
      else tokens.push({ type: "literal", text });
    } else if (pattern[match.index - 1] === "%") {
      throw new TemplateError(
        "Date patterns have no % codes. Write letters, as in yyyy-MM-dd HH:mm.",
      );
    } else if (lexeme in TOKENS_BY_SYMBOL) {
      tokens.push(TOKENS_BY_SYMBOL[lexeme]);
    } else {
      throw new TemplateError(describeUnknownSymbol(lexeme));
    }
  }
  return tokens;
};

const SYMBOLS = Object.keys(TOKENS_BY_SYMBOL);

const formatToken = (token: DateToken): string => {
  if (token.type === "literal") {
    // Quotes the span from the first character with a meaning to the last.
    return token.text
      .replaceAll("'", "''")
      .replace(/[A-Za-z{}%](?:[^]*[A-Za-z{}%])?/, "'$&'");
  }
  const json = JSON.stringify(token);
  const symbol = SYMBOLS.find(
    (candidate) => JSON.stringify(TOKENS_BY_SYMBOL[candidate]) === json,
  );
  if (symbol === undefined) throw new Error(`No symbol for token ${json}`);
  return symbol;
};

/** The inverse of `parseDatePattern`, for tokens that it returned. */
export const formatDatePattern = (tokens: DateToken[]): string =>
  tokens.map(formatToken).join("");
