import * as fc from "fast-check";

import { parseDatePattern } from "@/records/datePattern";
import {
  escapeTemplateText,
  formatTemplate,
  parseTemplate,
} from "@/records/macroTemplate";
import type { TemplatePart } from "@/schema/template";

test("text, stops and the clipboard become parts", () => {
  expect(parseTemplate("[$|$]({{clipboard}})$|$")).toEqual([
    { type: "text", text: "[" },
    { type: "stop" },
    { type: "text", text: "](" },
    { type: "clipboard" },
    { type: "text", text: ")" },
    { type: "stop" },
  ]);
});

test("a date has its offset and a tokenised pattern", () => {
  expect(parseTemplate("{{date+1d:EEEE d MMMM}}")).toEqual([
    {
      type: "date",
      offset: { months: 0, days: 1, seconds: 0 },
      tokens: [
        { type: "name", field: "weekday" },
        { type: "literal", text: " " },
        { type: "number", field: "day", minDigits: 1 },
        { type: "literal", text: " " },
        { type: "name", field: "month" },
      ],
    },
  ]);
});

test("the terms of an offset add up", () => {
  expect(parseTemplate("{{time+1y-2M+1w-1d+1h-30m+5s}}")).toMatchObject([
    { offset: { months: 10, days: 6, seconds: 1_805 } },
  ]);
});

test("quoted text in a pattern is literal", () => {
  expect(parseTemplate("{{time:h 'o''clock }}' 時}}")).toMatchObject([
    { tokens: [{ field: "hour12" }, { text: " o'clock }} 時" }] },
  ]);
});

test.each([
  ["{{date}}", "{{date:yyyy-MM-dd}}"],
  ["{{time}}", "{{date:HH:mm}}"],
  ["{{ date + 1d }}", "{{date+1d}}"],
  ["{{ clipboard }}", "{{clipboard}}"],
  ["{{{date}}}", "{{'{'}}{{date}}{{'}'}}"],
  ["C:\\{{clipboard}}", "{{'C:\\'}}{{clipboard}}"],
])("%s means %s", (template, equivalent) => {
  expect(parseTemplate(template)).toEqual(parseTemplate(equivalent));
});

test.each([
  ["{{'{{'}}date}}", "{{date}}"],
  ["{{'{{date}}'}}", "{{date}}"],
  ["a{{'$|$'}}b", "a$|$b"],
  ["it's {a: {b}} $|", "it's {a: {b}} $|"],
])("%s is the text %s", (template, text) => {
  expect(parseTemplate(template)).toEqual([{ type: "text", text }]);
});

test.each([
  ["{{dat}}", "{{dat}} isn't a variable"],
  ["{{date} and {{time}}", "has no closing }}"],
  ["{{clipboard:x}}", "takes no offset or pattern"],
  ["{{date+1}}", '"+1" isn\'t an offset'],
  ["{{date yyyy}}", "put a colon before a pattern"],
  ["{{date+1day}}", '"day" isn\'t a unit'],
  ["{{date+1m}}", "Use M for months"],
  ["{{date-101y}}", "-101y is too large"],
  ["{{date:}}", "Add a pattern"],
  ["{{date:YYYY}}", "Use yyyy for the year"],
  ["{{date:HHH}}", "Use H or HH"],
  ["{{date:d of MMMM}}", '"o" means nothing in a date pattern'],
  ["{{date:%d/%m}}", "no % codes"],
  ["{{date:h o'clock}}", "isn't closed"],
])("%s is refused: %s", (template, message) => {
  expect(() => parseTemplate(template)).toThrow(message);
});

const text = fc.string({
  unit: fc.constantFrom(..."{}$|'\\% d\né", "{{", "}}", "$|$", "{{date}}"),
  minLength: 1,
});

test("escaped text parses as itself", () => {
  fc.assert(
    fc.property(text, (text) => {
      expect(parseTemplate(escapeTemplateText(text))).toEqual([
        { type: "text", text },
      ]);
    }),
    { seed: 1, numRuns: 2_000 },
  );
});

test("formatted parts parse as themselves", () => {
  const count = fc.constantFrom(0, 1, -7, 12, 60, -1_200);
  const variable = fc.oneof(
    fc.constantFrom<TemplatePart>({ type: "stop" }, { type: "clipboard" }),
    fc.record({
      type: fc.constant("date" as const),
      offset: fc.record({ months: count, days: count, seconds: count }),
      tokens: text.map((text) => [
        ...parseDatePattern("dd"),
        { type: "literal" as const, text },
      ]),
    }),
  );
  const segment = fc
    .tuple(fc.option(text), variable)
    .map(([text, part]): TemplatePart[] =>
      text === null ? [part] : [{ type: "text", text }, part],
    );
  fc.assert(
    fc.property(fc.array(segment), (segments) => {
      const parts = segments.flat();
      expect(parseTemplate(formatTemplate(parts))).toEqual(parts);
    }),
    { seed: 1, numRuns: 2_000 },
  );
});
