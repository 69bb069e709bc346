import { convertText, convertToExpansions, readSample } from "./convertHelpers";

const createFile = (...matches: string[]) =>
  `matches:\n${matches.map((match) => `  - { ${match} }\n`).join("")}`;

const createVariableMatch = (variable: string) =>
  `trigger: a, replace: "{{v}}", vars: [{ name: v, ${variable} }]`;

test("the sample converts", () => {
  expect(convertText(readSample("espanso.yml")).macros).toEqual([
    { trigger: ":sig", expansion: "Best regards,\nZoë", immediate: true },
    { trigger: "btw", expansion: "it's fine", propagateCase: true },
    { trigger: "no", expansion: "it's fine", propagateCase: true },
    { trigger: "010", expansion: "it's fine", propagateCase: true },
    {
      trigger: ":tmr",
      expansion: "Due {{date+1d:EEEE d MMMM}}.",
      immediate: true,
      variables: true,
    },
    {
      trigger: ":a",
      expansion: "[$|$]({{clipboard}})",
      immediate: true,
      variables: true,
    },
  ]);
});

test.each([
  [String.raw`trigger: a, replace: "it\'s \\'"`, "it's \\'"],
  [String.raw`trigger: a, replace: '\{\{v\}\}'`, "{{v}}"],
  [createVariableMatch('type: date, params: { format: "%F" }'), "{{date}}"],
  [
    createVariableMatch(
      'type: date, params: { format: "%H:%M", offset: -1800 }',
    ),
    "{{time-30m}}",
  ],
  [
    createVariableMatch('type: date, params: { format: "%m%m, week %V" }'),
    "{{date:MM}}{{date:MM}}, week {{date:ww}}",
  ],
  [createVariableMatch("type: match, params: { trigger: b }"), "nested"],
])("%s gives %s", (match, expected) => {
  const text = createFile(match, "trigger: b, replace: nested");
  expect(convertToExpansions(text).a).toBe(expected);
});

test.each([
  ["regex: a+, replace: b", "regular expression"],
  ['trigger: a, form: "[[b]]"', "form"],
  ["trigger: a, image_path: b.png", "image"],
  ["trigger: a", 'no "replace"'],
  ["trigger: a b, replace: c", "can't contain spaces"],
  ['trigger: a, replace: "{{v}}"', '"v" isn\'t defined in this file'],
  [createVariableMatch("type: script"), '"script" variable'],
  [createVariableMatch('type: date, params: { format: "%W" }'), '"%W"'],
  [
    createVariableMatch("type: match, params: { trigger: a }"),
    "includes itself",
  ],
])("%s is skipped: %s", (match, reason) => {
  expect(
    convertText(createFile("trigger: ok, replace: kept", match)),
  ).toMatchObject({
    macros: [{ trigger: "ok" }],
    skipped: [expect.stringMatching(`line 3.*${reason}`)],
  });
});

test("variables that double at each level are skipped", () => {
  const variables = Array.from({ length: 40 }, (_, index) => ({
    name: `v${index}`,
    type: "echo",
    params: { echo: index === 0 ? "" : `{{v${index - 1}}}`.repeat(2) },
  }));
  const text = createFile(
    `trigger: a, replace: "{{v39}}", vars: ${JSON.stringify(variables)}`,
  );
  expect(convertText(text).skipped).toEqual([
    expect.stringContaining("too many"),
  ]);
});

test("more than 200 matches all convert", () => {
  const matches = Array.from(
    { length: 300 },
    (_, index) => `trigger: t${index}, replace: *text`,
  );
  const text = `anchors: [&text shared]\n${createFile(...matches)}`;
  expect(convertText(text).macros).toHaveLength(300);
});

test("a YAML error has its line", () => {
  expect(() => convertText("matches:\n  - trigger: a\n   replace: b")).toThrow(
    "line 3",
  );
});
